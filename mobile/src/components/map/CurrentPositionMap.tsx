import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { AppMap, type AppMapProps } from './AppMap';

/** A map with the phone's position. A fix re-renders the map, and not the screen around it. */
export function CurrentPositionMap(props: Omit<AppMapProps, 'rider'>) {
  return <AppMap {...props} rider={useCurrentPosition()} />;
}
