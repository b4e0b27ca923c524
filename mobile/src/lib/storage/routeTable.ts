import type { LatLon } from '@hoofway/core';
import type { SqlDatabase } from '../../types/adapters';
import type { RouteDetails } from '../../types/models';
import type { ActiveRoute } from '../ride/state';
import { getOutlineIndexes } from './outline';

export type RouteTable = ReturnType<typeof createRouteTable>;

/** The geometry of saved routes, and of the route that the active ride follows. */
export function createRouteTable(database: SqlDatabase) {
  async function selectJson<Value>(sql: string, id: string): Promise<Value | null> {
    const [row] = await database.query<{ json: string }>(sql, [id]);
    return row ? (JSON.parse(row.json) as Value) : null;
  }

  return {
    insertSavedRoute(routeId: string, route: RouteDetails): Promise<void> {
      const outline = getOutlineIndexes(route.points.length).map((index) => route.points[index]);
      return database.run(
        'INSERT INTO saved_routes (id, outline_json, route_json) VALUES (?, ?, ?)',
        [routeId, JSON.stringify(outline), JSON.stringify(route)],
      );
    },
    selectSavedRoute: (routeId: string) =>
      selectJson<RouteDetails>('SELECT route_json AS json FROM saved_routes WHERE id = ?', routeId),
    selectOutline: (routeId: string) =>
      selectJson<LatLon[]>('SELECT outline_json AS json FROM saved_routes WHERE id = ?', routeId),
    deleteSavedRoute: (routeId: string) =>
      database.run('DELETE FROM saved_routes WHERE id = ?', [routeId]),

    replaceRideRoute: (rideId: string, route: ActiveRoute) =>
      database.run('INSERT OR REPLACE INTO ride_routes (id, route_json) VALUES (?, ?)', [
        rideId,
        JSON.stringify(route),
      ]),
    selectRideRoute: (rideId: string) =>
      selectJson<ActiveRoute>('SELECT route_json AS json FROM ride_routes WHERE id = ?', rideId),
    deleteRideRoute: (rideId: string) =>
      database.run('DELETE FROM ride_routes WHERE id = ?', [rideId]),

    deleteAllRoutes: () => database.execute('DELETE FROM saved_routes; DELETE FROM ride_routes;'),
  };
}
