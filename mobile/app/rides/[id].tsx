export { RideDetailScreen as default } from '../../src/components/history/RideDetailScreen';
