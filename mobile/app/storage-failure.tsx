export { StorageFailureScreen as default } from '../src/components/storage/StorageFailureScreen';
