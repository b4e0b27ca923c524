import type { Tags } from '@hoofway/regions';
import type { DocumentBuilder } from './documentBuilder';
import { LAKE, STABLE } from './layout';
import type { Parcel } from './parcels';
import { densifyLine, getArea, getCenter, getLength, type Polygon, type Vector } from './plane';
import { getMoisture, getPosition } from './terrain';

const NODE_SPACING_M = 40;
const FOREST_NAMES = ['Hartwood', 'Foxley Chase', 'Great Oak Wood', 'Raven Holt', 'Kings Copse'];
const MIN_FOREST_NAME_SPACING_M = 2_500;
const POND_PROBABILITY = 0.02;
const POND_RADIUS_M = 28;

function addArea(builder: DocumentBuilder, polygon: Polygon, tags: Tags): void {
  builder.addWay(densifyLine([...polygon, polygon[0]], NODE_SPACING_M).map(getPosition), tags);
}

/** An irregular outline that is nowhere more than 1.3 times `radiusM` from `center`. */
function createBlob(center: Vector, radiusM: number, phase: number): Polygon {
  return Array.from({ length: 36 }, (_, index) => {
    const angle = (index / 36) * 2 * Math.PI;
    const distanceM =
      radiusM * (1 + 0.2 * Math.sin(2 * angle + phase) + 0.1 * Math.sin(3 * angle + 2 * phase));
    return { x: center.x + Math.cos(angle) * distanceM, y: center.y + Math.sin(angle) * distanceM };
  });
}

function getFieldTags(center: Vector, random: number): Tags {
  if (random < 0.02) return { natural: 'scrub' };
  if (random < 0.04) return { landuse: 'orchard' };
  if (random < 0.06) return { natural: 'wood' };
  return { landuse: getMoisture(center) + 3 * random > 1.8 ? 'meadow' : 'farmland' };
}

/** The largest forest parcels that are far enough apart to be different woods. */
function selectNamedForests(parcels: Parcel[]): Parcel[] {
  const selected: Parcel[] = [];
  const forests = parcels
    .filter(({ use }) => use === 'forest')
    .sort((first, second) => getArea(second.polygon) - getArea(first.polygon));
  for (const forest of forests) {
    const isApart = ({ polygon }: Parcel) =>
      getLength([getCenter(polygon), getCenter(forest.polygon)]) > MIN_FOREST_NAME_SPACING_M;
    if (selected.length < FOREST_NAMES.length && selected.every(isApart)) selected.push(forest);
  }
  return selected;
}

export function addLandCover(builder: DocumentBuilder, parcels: Parcel[], getRandom: () => number) {
  const namedForests = selectNamedForests(parcels);
  for (const parcel of parcels) {
    const { polygon, use } = parcel;
    const center = getCenter(polygon);
    if (use === 'corridor' || getLength([center, STABLE.position]) < 250) {
      addArea(builder, polygon, { landuse: 'meadow' });
    } else if (use === 'village') {
      addArea(builder, polygon, { landuse: 'residential' });
    } else if (use === 'forest') {
      const name = FOREST_NAMES[namedForests.indexOf(parcel)];
      addArea(builder, polygon, { landuse: 'forest', ...(name && { name }) });
    } else {
      addArea(builder, polygon, getFieldTags(center, getRandom()));
      if (getRandom() < POND_PROBABILITY) {
        addArea(builder, createBlob(center, POND_RADIUS_M, getRandom() * 6), { natural: 'water' });
      }
    }
  }
  addArea(builder, createBlob(LAKE.center, LAKE.radiusM, 1), { natural: 'water', name: LAKE.name });
}
