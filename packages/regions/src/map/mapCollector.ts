import type { Bounds, LatLon } from '@hoofway/core';
import type { Tags } from '../osm/osmTypes';
import { classifyMapArea, classifyMapLine, classifyMapPoint, getLevel } from './classifyFeatures';
import type { AreaType, PointType } from './featureTypes';
import { closeRing, joinLines } from './joinLines';
import { createMapWriter } from './mapData';
import { getBox, getZoomScale, isClosed, projectBounds, projectPoints } from './planarGeometry';

/** An area is left out at zooms where it is smaller than this. Buildings always appear together. */
const MIN_AREA_SIZE_PT = 3;
const NAMED_AREA_TYPES: ReadonlySet<AreaType> = new Set(['forest', 'water', 'wetland', 'scrub']);

export interface MapCollector {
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

  function addPoint(type: PointType, tags: Tags, coordinates: number[]): void {
    const name = tags.name ?? '';
    const size = Number.parseInt(type === 'peak' ? tags.ele : tags.population) || 0;
    writer.addFeature({ type, level: 'ground', name, size, parts: [coordinates] });
  }

  function addArea(tags: Tags, rings: number[][]): void {
    const type = classifyMapArea(tags);
    if (!type) return;
    const { minX, minY, maxX, maxY } = getBox(rings.length === 1 ? rings[0] : rings.flat());
    const size = Math.ceil(Math.sqrt((maxX - minX) * (maxY - minY)));
    if (size === 0) return;
    const name = NAMED_AREA_TYPES.has(type) ? (tags.name ?? '') : '';
    const minZoom =
      type === 'building' ? 0 : Math.ceil(Math.log2(MIN_AREA_SIZE_PT / (size * getZoomScale(0))));
    writer.addFeature({ type, level: 'ground', name, size, parts: rings }, minZoom);
    if (classifyMapPoint(tags) === 'stable') {
      addPoint('stable', tags, [(minX + maxX) / 2, (minY + maxY) / 2]);
    }
  }

  return {
    addNode(tags, point) {
      const type = classifyMapPoint(tags);
      if (type) addPoint(type, tags, projectPoints([point]));
    },
    addWay(tags, points) {
      if (points.length < 2) return;
      const line = projectPoints(points);
      const type = classifyMapLine(tags, country);
      if (type) {
        const name = tags.name ?? tags.ref ?? '';
        writer.addFeature({ type, level: getLevel(tags), name, size: 0, parts: [line] });
      }
      if (tags.highway && classifyMapPoint(tags) === 'ford') {
        const { minX, minY, maxX, maxY } = getBox(line);
        addPoint('ford', tags, [(minX + maxX) / 2, (minY + maxY) / 2]);
      }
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
