import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { offsetPoint, type LatLon } from '@hoofway/core';
import { afterAll } from 'vitest';
import { createDocumentBuilder } from '../../../../dev/sampleRegion/documentBuilder';
import { encodeOsmPbf, type OsmDocument } from '../../../../dev/sampleRegion/encodeOsmPbf';
import { importRegion, type ImportOptions } from '../importer/importRegion';
import type { Tags } from '../osm/osmTypes';

/** Metres east and north of a fixed origin. */
export type Position = [eastM: number, northM: number];

export interface TestFeature {
  tags: Tags;
  /** One position makes a node, and several make a way. */
  path: Position[];
}

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'hoofway-regions-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** An empty directory that is removed after the test file. */
export function createTestDirectory(): string {
  return mkdtempSync(path.join(rootDirectory, 'test-'));
}

export function writeTestFile(content: string | Uint8Array, fileName = 'test.osm.pbf'): string {
  const filePath = path.join(createTestDirectory(), fileName);
  writeFileSync(filePath, content);
  return filePath;
}

export function getPoint(eastM: number, northM: number): LatLon {
  return offsetPoint({ lat: 48, lon: 9 }, eastM, northM);
}

export function createNode(tags: Tags, eastM: number, northM: number): TestFeature {
  return { tags, path: [[eastM, northM]] };
}

export function createWay(tags: Tags, ...path: Position[]): TestFeature {
  return { tags, path };
}

/** A track that gives an extract bounds of 10 x 10 km, from the origin to the north-east. */
export const DIAGONAL_TRACK = createWay(
  { highway: 'track' },
  [0, 0],
  [5_000, 5_000],
  [10_000, 10_000],
);

export function createDocument(features: TestFeature[] = [DIAGONAL_TRACK]): OsmDocument {
  const builder = createDocumentBuilder();
  for (const { tags, path: positions } of features) {
    const points = positions.map((position) => getPoint(...position));
    if (points.length === 1) builder.addNode(points[0], tags);
    else builder.addWay(points, tags);
  }
  return { nodes: builder.nodes, ways: builder.ways };
}

export function importDocument(document: OsmDocument, options: Partial<ImportOptions> = {}) {
  return importRegion({
    source: writeTestFile(encodeOsmPbf(document)),
    regionDirectory: createTestDirectory(),
    country: 'DE',
    ...options,
  });
}
