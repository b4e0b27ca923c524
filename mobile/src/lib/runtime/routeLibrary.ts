import {
  addRouteSummary,
  MAX_ROUTE_NAME_LENGTH,
  removeRouteSummary,
  selectRouteSummary,
  setRouteName,
} from '../../store/routesSlice';
import type { RouteLibrary } from '../../types/runtime';
import type { Services } from './services';

function parseRouteName(name: string): string {
  const trimmed = name.trim();
  if (trimmed.length === 0 || trimmed.length > MAX_ROUTE_NAME_LENGTH) {
    throw new Error(`name has length ${trimmed.length}; expected 1 to ${MAX_ROUTE_NAME_LENGTH}.`);
  }
  return trimmed;
}

/** Geometry is written before its summary and deleted after it, so a summary always has one. */
export function createRouteLibrary(services: Services): RouteLibrary {
  const { adapters, store, persistence, routeTable, offlineMaps } = services;

  return {
    async saveRoute(name, route) {
      const summary = {
        id: adapters.random.createUuid(),
        name: parseRouteName(name),
        distanceM: route.distanceM,
        estMinutes: route.estMinutes,
        unpavedPct: route.unpavedPct,
        createdAt: new Date(adapters.clock.getTimeMs()).toISOString(),
      };
      await routeTable.insertSavedRoute(summary.id, route);
      store.dispatch(addRouteSummary(summary));
      await persistence.flushOrRollBack('routes', removeRouteSummary(summary.id));
      void offlineMaps.keepRouteTiles(summary.id, route.points);
      return summary;
    },

    async loadRoute(routeId) {
      const route = await routeTable.selectSavedRoute(routeId);
      if (!route) throw new Error(`No saved route has id ${routeId}.`);
      return route;
    },

    loadOutline: async (routeId) => (await routeTable.selectOutline(routeId)) ?? [],

    async renameRoute(id, name) {
      const summary = selectRouteSummary(store.getState(), id);
      if (!summary) throw new Error(`No saved route has id ${id}.`);
      store.dispatch(setRouteName({ id, name: parseRouteName(name) }));
      await persistence.flushOrRollBack('routes', setRouteName({ id, name: summary.name }));
    },

    async deleteRoute(routeId) {
      const summary = selectRouteSummary(store.getState(), routeId);
      if (!summary) return;
      store.dispatch(removeRouteSummary(routeId));
      await persistence.flushOrRollBack('routes', addRouteSummary(summary));
      await routeTable.deleteSavedRoute(routeId);
      void offlineMaps.releaseRouteTiles(routeId);
    },
  };
}
