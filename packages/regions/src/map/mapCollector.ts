import type { Bounds, LatLon } from '@hoofway/core';
import type { Tags } from '../osm/osmTypes';
import { classifyMapArea, classifyMapLine, classifyMapPoint, getLevel } from './classifyFeatures';
import type { AreaType, LineType, PointType } from './featureTypes';
import { closeRing, joinLines } from './joinLines';
import { createMapWriter } from './mapData';
import {
  getBox,
  getBoxCenter,
  getZoomScale,
  isClosed,
  projectBounds,
  projectPoints,
} from './planarGeometry';

/** An area is left out at zooms where it is smaller than this. Buildings always appear together. */
const MIN_AREA_SIZE_PT = 3;
const NAMED_AREA_TYPES: ReadonlySet<AreaType> = new Set(['forest', 'water', 'wetland', 'scrub']);
/** These points are drawn only on a way of RIDEABLE_TYPES; most gates lead into gardens. */
const OBSTACLE_TYPES: ReadonlySet<PointType> = new Set(['gate', 'barrier', 'ford']);
const RIDEABLE_TYPES: ReadonlySet<LineType> = new Set([
  'bridleway',
  'track',
  'pavedTrack',
  'path',
  'unconfirmedWay',
  'lane',
  'road',
]);

export interface MapCollector {
  /** All nodes come before the first way. */
  addNode(tags: Tags, point: LatLon): void;
  /** `points` is a gap-free run of the way. */
  addWay(tags: Tags, points: readonly LatLon[]): void;
  /** `members` are the member ways that the extract contains, in any role and order. */
  addMultipolygon(tags: Tags, members: readonly (readonly LatLon[])[]): void;
  /** Returns the map file. `bounds` is the box to which the extract was cut. */
  finish(bounds: Bounds): Uint8Array;
}

export function isMapArea(tags: Tags): boolean {
  return classifyMapArea(tags) !== null;
}

/** False only for ways that `addWay` would ignore. */
export function isMapWay(tags: Tags): boolean {
  return isMapArea(tags) || Boolean(tags.highway) || classifyMapLine(tags, '') !== null;
}

/** `country` selects the default horse access of untagged ways. */
export function createMapCollector(country: string): MapCollector {
  const writer = createMapWriter();
  const incompleteAreas: { tags: Tags; chains: number[][] }[] = [];
  const obstaclesByX = new Map<number, { type: PointType; y: number }[]>();

  function addPoint(type: PointType, tags: Tags, coordinates: number[]): void {
    const name = tags.name ?? '';
    const size = Number.parseInt(type === 'peak' ? tags.ele : tags.population) || 0;
    writer.addFeature({ type, level: 'ground', name, size, parts: [coordinates] });
  }

  function addObstaclesOn(line: number[]): void {
    for (let index = 0; index < line.length; index += 2) {
      const obstacles = obstaclesByX.get(line[index]);
      const obstacleIndex = obstacles?.findIndex(({ y }) => y === line[index + 1]) ?? -1;
      if (!obstacles || obstacleIndex === -1) continue;
      const [{ type }] = obstacles.splice(obstacleIndex, 1);
      addPoint(type, {}, line.slice(index, index + 2));
    }
  }

  function addLine(tags: Tags, line: number[]): void {
    const type = classifyMapLine(tags, country);
    if (!type) return;
    const name = tags.name ?? tags.ref ?? '';
    writer.addFeature({ type, level: getLevel(tags), name, size: 0, parts: [line] });
    if (!RIDEABLE_TYPES.has(type)) return;
    addObstaclesOn(line);
    if (classifyMapPoint(tags) === 'ford') addPoint('ford', {}, getBoxCenter(getBox(line)));
  }

  function addArea(tags: Tags, rings: number[][]): void {
    const type = classifyMapArea(tags);
    if (!type) return;
    const box = getBox(rings.length === 1 ? rings[0] : rings.flat());
    const size = Math.ceil(Math.sqrt((box.maxX - box.minX) * (box.maxY - box.minY)));
    if (size === 0) return;
    const name = NAMED_AREA_TYPES.has(type) ? (tags.name ?? '') : '';
    const minZoom =
      type === 'building' ? 0 : Math.ceil(Math.log2(MIN_AREA_SIZE_PT / (size * getZoomScale(0))));
    writer.addFeature({ type, level: 'ground', name, size, parts: rings }, minZoom);
    if (classifyMapPoint(tags) === 'stable') addPoint('stable', tags, getBoxCenter(box));
  }

  return {
    addNode(tags, point) {
      const type = classifyMapPoint(tags);
      if (!type) return;
      const [x, y] = projectPoints([point]);
      if (!OBSTACLE_TYPES.has(type)) addPoint(type, tags, [x, y]);
      else obstaclesByX.set(x, [...(obstaclesByX.get(x) ?? []), { type, y }]);
    },
    addWay(tags, points) {
      if (points.length < 2) return;
      const line = projectPoints(points);
      addLine(tags, line);
      if (isClosed(line)) addArea(tags, [line]);
    },
    addMultipolygon(tags, members) {
      const chains = joinLines(members.filter((points) => points.length > 1).map(projectPoints));
      if (chains.length === 0) return;
      if (chains.every(isClosed)) addArea(tags, chains);
      else incompleteAreas.push({ tags, chains });
    },
    finish(bounds) {
      const extractBox = projectBounds(bounds);
      for (const { tags, chains } of incompleteAreas) {
        addArea(
          tags,
          chains.map((chain) => closeRing(chain, extractBox)),
        );
      }
      return writer.serializeMap();
    },
  };
}
