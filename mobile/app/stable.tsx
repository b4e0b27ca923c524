export { StableScreen as default } from '../src/components/stable/StableScreen';
