// A separate entry point, so that only the threads that render load the native canvas library.
export { createRegionRenderer } from './map/regionRenderer';
export { writeRegionBundle } from './offline/regionBundle';
