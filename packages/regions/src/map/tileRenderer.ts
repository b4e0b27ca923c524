import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { LRUCache } from 'lru-cache';
import { getTileKey, TILE_SIZE_PX, type Bounds, type TileAddress } from '@hoofway/core';
import { drawAreas } from './drawAreas';
import { drawLines } from './drawLines';
import { isAreaType, isLineType, type FeatureType } from './featureTypes';
import { drawLabel, type Label } from './labels/label';
import { placeLabels } from './labels/placeLabels';
import type { MapData, MapFeature } from './mapData';
import { MAP_COLORS } from './mapStyle';
import {
  containsBox,
  getZoomScale,
  intersectsBox,
  padBox,
  projectBounds,
  scaleBox,
  TILE_SIZE_PT,
  type Box,
} from './planarGeometry';
import type { TileView } from './tileView';

const WEBP_QUALITY = 75;
/** Labels are placed for a square of this many tiles per side at once. */
const METATILE_TILE_COUNT = 4;
const MAX_CACHED_METATILE_COUNT = 256;
/** More than half the widest stroke. */
const STROKE_MARGIN_PT = 14;

export interface MapSource {
  bounds: Bounds;
  /** Called at most once, when a tile first needs the data. */
  loadMap(): MapData;
}

export interface TileRenderer {
  /** Pixels outside the bounds of every source are transparent. */
  drawTile(tile: TileAddress): Canvas;
  /** `drawTile` as WebP, encoded on libuv's thread pool. */
  renderTile(tile: TileAddress): Promise<Buffer>;
  /** `drawTile` as WebP, encoded on the calling thread. */
  renderTileSync(tile: TileAddress): Buffer;
}

function getGridBox({ x, y }: TileAddress, sizePt: number): Box {
  return { minX: x * sizePt, minY: y * sizePt, maxX: (x + 1) * sizePt, maxY: (y + 1) * sizePt };
}

/** Expands `box` to multiples of `stepPt`. */
function snapBox({ minX, minY, maxX, maxY }: Box, stepPt: number): Box {
  return {
    minX: Math.floor(minX / stepPt) * stepPt,
    minY: Math.floor(minY / stepPt) * stepPt,
    maxX: Math.ceil(maxX / stepPt) * stepPt,
    maxY: Math.ceil(maxY / stepPt) * stepPt,
  };
}

/** Land cover and waterways. */
function isGroundType(type: FeatureType): boolean {
  return isAreaType(type)
    ? type !== 'water' && type !== 'building'
    : type === 'river' || type === 'stream' || type === 'ditch';
}

/** Water areas cover the centre lines of their rivers, and ways cover both. */
function drawFeatures(view: TileView, map: MapData): void {
  const { boxPt, zoom } = view;
  const areas = map.findFeatures(padBox(boxPt, 1), zoom, isAreaType);
  const lines = map.findFeatures(padBox(boxPt, STROKE_MARGIN_PT), zoom, isLineType);
  for (const isGroundLayer of [true, false]) {
    const isInLayer = ({ type }: MapFeature) => isGroundType(type) === isGroundLayer;
    drawAreas(view, areas.filter(isInLayer));
    drawLines(view, lines.filter(isInLayer));
  }
}

/** Where sources overlap, their features are merged, because an extract need not fill its box. */
export function createTileRenderer(sources: readonly MapSource[]): TileRenderer {
  const layers = sources.map(({ bounds, loadMap }) => {
    let map: MapData | undefined;
    return { box: projectBounds(bounds), getMap: () => (map ??= loadMap()) };
  });
  const labelCache = new LRUCache<string, Label[]>({ max: MAX_CACHED_METATILE_COUNT });

  const getCoverageBoxesPt = (zoom: number) =>
    layers.map(({ box }) => scaleBox(box, getZoomScale(zoom)));

  const mergedMap: MapData = {
    findFeatures: (boxPt, zoom, isIncluded) =>
      getCoverageBoxesPt(zoom).flatMap((coverageBox, index) =>
        intersectsBox(padBox(coverageBox, TILE_SIZE_PT), boxPt)
          ? layers[index].getMap().findFeatures(boxPt, zoom, isIncluded)
          : [],
      ),
  };

  function getLabels({ z, x, y }: TileAddress): Label[] {
    const metatile = {
      z,
      x: Math.floor(x / METATILE_TILE_COUNT),
      y: Math.floor(y / METATILE_TILE_COUNT),
    };
    const cachedLabels = labelCache.get(getTileKey(metatile));
    if (cachedLabels) return cachedLabels;

    const coverageBoxes = getCoverageBoxesPt(z);
    const isDrawable = ({ box, text, symbol }: Label) => {
      const { x: anchorX, y: anchorY } = symbol ?? text!;
      const anchor = { minX: anchorX, minY: anchorY, maxX: anchorX, maxY: anchorY };
      return coverageBoxes.some(
        (coverageBox) =>
          containsBox(coverageBox, anchor) && containsBox(snapBox(coverageBox, TILE_SIZE_PT), box),
      );
    };
    const boxPt = getGridBox(metatile, METATILE_TILE_COUNT * TILE_SIZE_PT);
    const labels = placeLabels(mergedMap, boxPt, z, isDrawable);
    labelCache.set(getTileKey(metatile), labels);
    return labels;
  }

  function drawTile(tile: TileAddress): Canvas {
    const canvas = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX);
    const context = canvas.getContext('2d');
    const boxPt = getGridBox(tile, TILE_SIZE_PT);
    const view = { context, boxPt, zoom: tile.z, scale: getZoomScale(tile.z) };
    context.scale(TILE_SIZE_PX / TILE_SIZE_PT, TILE_SIZE_PX / TILE_SIZE_PT);
    context.lineJoin = 'round';

    context.save();
    for (const coverageBox of getCoverageBoxesPt(tile.z)) {
      if (!intersectsBox(coverageBox, boxPt)) continue;
      const { minX, minY, maxX, maxY } = snapBox(coverageBox, 1);
      context.rect(minX - boxPt.minX, minY - boxPt.minY, maxX - minX, maxY - minY);
    }
    context.clip();
    context.fillStyle = MAP_COLORS.land;
    context.fillRect(0, 0, TILE_SIZE_PT, TILE_SIZE_PT);
    drawFeatures(view, mergedMap);
    context.restore();

    for (const label of getLabels(tile)) {
      if (intersectsBox(label.box, boxPt)) drawLabel(view, label);
    }
    return canvas;
  }

  return {
    drawTile,
    renderTile: (tile) => drawTile(tile).encode('webp', WEBP_QUALITY),
    renderTileSync: (tile) => drawTile(tile).encodeSync('webp', WEBP_QUALITY),
  };
}
