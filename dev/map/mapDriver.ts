import type { LatLon } from '@hoofway/core';
import type { Locator, Page } from 'playwright-core';
import type { MapElement } from './createLeafletMapView';

/** The map of the screen on top; screens beneath it keep theirs mounted. */
function locateMap(page: Page): Locator {
  return page.getByRole('application', { name: 'Map' }).last();
}

/** Taps the preview's map at `position`, whether or not it is in view. */
export async function tapMapAt(page: Page, position: LatLon): Promise<void> {
  await locateMap(page).evaluate((element: MapElement, { lat, lon }) => {
    element.leafletMap.fire('click', { latlng: { lat, lng: lon } });
  }, position);
}

/** The points of the route that the map shows; empty when it shows none. */
export function getRouteLine(page: Page): Promise<readonly LatLon[]> {
  return locateMap(page).evaluate(
    (element: MapElement) => element.lines.find(({ id }) => id === 'route')?.points ?? [],
  );
}
