import { padBounds, type LatLon } from '@hoofway/core';
import { createGraphBuilder } from '@hoofway/routing';
import { createMapCollector, isMapArea, isMapWay } from '../map/mapCollector';
import type { OsmNode, OsmRelation, OsmWay } from '../osm/osmTypes';
import { readOsmPbf } from '../osm/readOsmPbf';
import { buildPlaceRecords } from '../places/buildPlaceRecords';
import { createPlaceCollector, isPlaceFeature } from '../places/placeCollector';
import { encodeRecords } from '../places/placeRecord';
import { clipPostalCodes, type PostalCodeFile } from '../places/postalCodeFile';
import { RegionError } from '../regionError';
import { ROUTING_MARGIN_M } from '../store/findRegions';
import type { RegionContent } from '../store/writeRegion';
import { getExtractBounds } from './extractBounds';
import { GeometryStore } from './geometryStore';
import { NOT_FOUND } from './idIndex';
import type { ImportProgress } from './importRegion';

interface BuildOptions {
  filePath: string;
  /** The path or URL that the user gave, for messages. */
  source: string;
  country: string;
  postalCodeFile: PostalCodeFile | null;
  onProgress: (progress: ImportProgress) => void;
}

/** Reads the extract once and passes each element to the graph, map and place builders. */
async function collectElements({ filePath, source, country, onProgress }: BuildOptions) {
  const geometry = new GeometryStore();
  const graph = createGraphBuilder(country);
  const map = createMapCollector(country);
  const places = createPlaceCollector();
  const highwayEnds: LatLon[] = [];
  let lastEditMs = 0;

  function onNode(node: OsmNode): void {
    if (geometry.wayCount > 0) {
      throw new RegionError(`${source} has nodes after ways. Sort it with "osmium sort".`);
    }
    const nodeIndex = geometry.addNode(node);
    if (!node.tags || nodeIndex === NOT_FOUND) return;
    graph.addNode(nodeIndex, node.tags);
    map.addNode(node.tags, node);
    places.addFeature(node.tags, [node]);
  }

  function onWay(way: OsmWay): void {
    const { tags } = way;
    lastEditMs = Math.max(lastEditMs, way.editedAtMs);
    if (!geometry.addWay(way) || !(isMapWay(tags) || isPlaceFeature(tags))) return;
    for (const { nodeIndexes, points } of geometry.getWayRuns(way.id)) {
      if (tags.highway) {
        graph.addWay(tags, nodeIndexes, points);
        highwayEnds.push(points[0], points[points.length - 1]);
      }
      map.addWay(tags, points);
      places.addFeature(tags, points);
    }
  }

  function onRelation({ tags, wayIds }: OsmRelation): void {
    const isMultipolygon = tags.type === 'multipolygon' && !tags.boundary;
    if (!isMultipolygon && tags.boundary !== 'postal_code') return;
    const members = [...new Set(wayIds)].flatMap((wayId) =>
      geometry.getWayRuns(wayId).map(({ points }) => points),
    );
    if (isMapArea(tags)) map.addMultipolygon(tags, members);
    places.addFeature(tags, members.flat());
  }

  const header = await readOsmPbf(
    filePath,
    {
      onNode,
      onWay,
      onRelation,
      onProgress: (readBytes, totalBytes) =>
        onProgress({ phase: 'read', fraction: readBytes / totalBytes }),
    },
    source,
  );
  if (highwayEnds.length === 0) {
    throw new RegionError(
      `${source} holds no roads or paths among its ${geometry.nodeCount} nodes and ` +
        `${geometry.wayCount} ways. It is truncated, or covers an empty area.`,
    );
  }
  const bounds = getExtractBounds(header.bounds, highwayEnds);
  const lastEditTimestamp = lastEditMs > 0 ? new Date(lastEditMs).toISOString() : null;
  return { graph, map, places, bounds, extractTimestamp: header.timestamp ?? lastEditTimestamp };
}

export async function buildRegionContent(options: BuildOptions): Promise<RegionContent> {
  const { country, postalCodeFile, onProgress } = options;
  const { graph, map, places, bounds, extractTimestamp } = await collectElements(options);

  onProgress({ phase: 'build', fraction: 0 });
  const filePostalCodes = postalCodeFile ? clipPostalCodes(postalCodeFile, bounds) : [];
  const { records, settlements } = buildPlaceRecords(places.getPlaces(), filePostalCodes, bounds);
  onProgress({ phase: 'build', fraction: 1 / 3 });
  const graphFile = graph.build(padBounds(bounds, ROUTING_MARGIN_M));
  onProgress({ phase: 'build', fraction: 2 / 3 });
  const files = {
    graph: graphFile,
    map: map.finish(bounds),
    places: encodeRecords(records),
    settlements: encodeRecords(settlements),
  };
  return { country, bounds, extractTimestamp, files };
}
