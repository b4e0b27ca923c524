import { createSeededRandom, getBounds } from '@hoofway/core';
import { addSettlements } from './buildings';
import { createDocumentBuilder } from './documentBuilder';
import type { OsmDocument } from './encodeOsmPbf';
import { addLandCover } from './landCover';
import { COVERAGE_EXTENT_M } from './layout';
import { subdivideLand } from './parcels';
import { projectPoint } from './terrain';
import { addWayNetwork } from './wayNetwork';
import { createBorderWays } from './wayTags';

const SEED = 1;
const TIMESTAMP = '2026-05-01T00:00:00Z';

/** Generates the fictional 10 x 10 km sample region. The result is the same on every call. */
export function generateSampleRegion(): OsmDocument {
  const getRandom = createSeededRandom(SEED);
  const builder = createDocumentBuilder();
  const { parcels, wayBorders } = subdivideLand(getRandom);
  const borderWays = createBorderWays(wayBorders, getRandom);
  addWayNetwork(builder, borderWays, getRandom);
  addLandCover(builder, parcels, getRandom);
  addSettlements(builder, parcels, borderWays, getRandom);
  const bounds = getBounds(
    [-COVERAGE_EXTENT_M, COVERAGE_EXTENT_M].map((offsetM) =>
      projectPoint({ x: offsetM, y: offsetM }),
    ),
  );
  return { bounds, timestamp: TIMESTAMP, nodes: builder.nodes, ways: builder.ways };
}
