export { ActiveRideScreen as default } from '../src/components/ride/ActiveRideScreen';
