import type { PlannedRoute, WayType } from '@hoofway/core';

/** From most to least suitable for a horse. */
const WAY_TYPE_NAMES: Record<WayType, string> = {
  bridleway: 'Bridleway',
  track: 'Track',
  path: 'Path',
  lane: 'Lane',
  road: 'Road',
  mainRoad: 'Main road',
};

export interface WayTypeShare {
  type: WayType;
  name: string;
  lengthM: number;
}

export function listWayTypeShares(wayTypes: PlannedRoute['wayTypes']): WayTypeShare[] {
  return (Object.keys(WAY_TYPE_NAMES) as WayType[])
    .map((type) => ({ type, name: WAY_TYPE_NAMES[type], lengthM: wayTypes[type] ?? 0 }))
    .filter(({ lengthM }) => lengthM > 0);
}

/** Names an unsaved route after its longest way type: "Track loop", "Bridleway route". */
export function suggestRouteName(wayTypes: PlannedRoute['wayTypes'], isLoop: boolean): string {
  const longest = listWayTypeShares(wayTypes)
    .sort((first, second) => second.lengthM - first.lengthM)
    .at(0);
  return `${longest?.name ?? 'New'} ${isLoop ? 'loop' : 'route'}`;
}
