import type {
  LatLon,
  LoopRequest,
  Place,
  PlannedRoute,
  RegionInfo,
  RouteRequest,
} from '@hoofway/core';
import type { HttpClient } from './httpClient';

export type PlanningApi = ReturnType<typeof createPlanningApi>;

export function createPlanningApi({ sendRequest }: HttpClient) {
  return {
    planRoute: (data: RouteRequest, signal?: AbortSignal) =>
      sendRequest<PlannedRoute>({ method: 'POST', url: '/routes', data, signal }),

    planRouteWithTimeout: (data: RouteRequest, timeoutMs: number) =>
      sendRequest<PlannedRoute>({ method: 'POST', url: '/routes', data, timeout: timeoutMs }),

    async planLoops(data: LoopRequest, signal?: AbortSignal) {
      const request = { method: 'POST', url: '/loops', data, signal };
      return (await sendRequest<{ routes: PlannedRoute[] }>(request)).routes;
    },

    async searchPlaces(query: string, near: LatLon | null, signal?: AbortSignal) {
      const params = { q: query, lat: near?.lat, lon: near?.lon };
      return (await sendRequest<{ places: Place[] }>({ url: '/places', params, signal })).places;
    },

    async getRegions() {
      return (await sendRequest<{ regions: RegionInfo[] }>({ url: '/regions' })).regions;
    },
  };
}
