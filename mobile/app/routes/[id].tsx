export { RouteDetailScreen as default } from '../../src/components/routes/RouteDetailScreen';
