export { OfflineMapsScreen as default } from '../src/components/offline/OfflineMapsScreen';
