export { RoutesScreen as default } from '../../src/components/routes/RoutesScreen';
