import {
  isAreaType,
  isLineType,
  isPointType,
  type AreaType,
  type FeatureType,
} from '../featureTypes';
import type { MapData } from '../mapData';
import { containsBox, intersectsBox, padBox, type Box } from '../planarGeometry';
import { overlapsLabel, type Label } from './label';
import { listAreaLabels, listLineLabels } from './nameLabels';
import { placePointLabels, POINT_LABEL_REACH_PT } from './pointLabels';

const REPEATED_NAME_SPACING_PT = 200;

function isLandCoverType(type: FeatureType): type is AreaType {
  return type !== 'building' && isAreaType(type);
}

function repeatsName(label: Label, other: Label): boolean {
  return (
    label.text?.value === other.text?.value &&
    intersectsBox(padBox(label.box, REPEATED_NAME_SPACING_PT), other.box)
  );
}

/**
 * Labels of the metatile `boxPt`, none overlapping another. Point labels may cross its edge,
 * because the adjacent metatile places them identically; area and line names stay inside it.
 * `isDrawable` rejects a label that would reach into a tile that is never rendered.
 */
export function placeLabels(
  map: MapData,
  boxPt: Box,
  zoom: number,
  isDrawable: (label: Label) => boolean,
): Label[] {
  const points = map.findFeatures(padBox(boxPt, POINT_LABEL_REACH_PT), zoom, isPointType);
  const labels = placePointLabels(points, zoom).filter(
    (label) => intersectsBox(boxPt, label.box) && isDrawable(label),
  );
  const candidates = [
    ...listAreaLabels(map.findFeatures(boxPt, zoom, isLandCoverType), zoom),
    ...listLineLabels(map.findFeatures(boxPt, zoom, isLineType), zoom),
  ];
  for (const candidate of candidates) {
    const isPlaceable =
      containsBox(boxPt, candidate.box) &&
      !labels.some((label) => repeatsName(candidate, label) || overlapsLabel(candidate, label)) &&
      isDrawable(candidate);
    if (isPlaceable) labels.push(candidate);
  }
  return labels;
}
