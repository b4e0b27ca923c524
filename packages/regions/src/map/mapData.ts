import { deserialize, serialize } from 'node:v8';
import Flatbush from 'flatbush';
import { FEATURE_TYPES, LEVELS, MIN_ZOOMS, type FeatureType, type Level } from './featureTypes';
import { getBox, getZoomScale, scaleBox, type Box, type Coordinates } from './planarGeometry';

export const MAP_FORMAT_VERSION = 2;

export interface MapFeature<Type extends FeatureType = FeatureType> {
  type: Type;
  level: Level;
  /** Empty when the feature has no name. */
  name: string;
  /** For an area, the square root of its box's area in world units; for a place, its population. */
  size: number;
  /** In world units: the rings of an area, or one line, or one point. */
  parts: Coordinates[];
}

/** The map file: one column per feature property, in V8's serialisation format. */
interface MapColumns {
  types: Uint8Array;
  levels: Uint8Array;
  minZooms: Uint8Array;
  sizes: Uint32Array;
  nameIndexes: Uint32Array;
  names: string[];
  /** Feature `i` has the parts from `partOffsets[i]` up to `partOffsets[i + 1]`. */
  partOffsets: Uint32Array;
  coordinateOffsets: Uint32Array;
  coordinates: Int32Array;
  /** Null for a map without features, which Flatbush cannot index. */
  spatialIndex: ArrayBufferLike | null;
}

export interface MapWriter {
  /** `minZoom` raises the type's own minimum for this feature. */
  addFeature(feature: MapFeature, minZoom?: number): void;
  serializeMap(): Uint8Array;
}

export interface MapData {
  /** Features drawn at `zoom` whose box intersects `boxPt`, in the order of the file. */
  findFeatures<Type extends FeatureType>(
    boxPt: Box,
    zoom: number,
    isIncluded: (type: FeatureType) => type is Type,
  ): MapFeature<Type>[];
}

export function createMapWriter(): MapWriter {
  const types: number[] = [];
  const levels: number[] = [];
  const minZooms: number[] = [];
  const sizes: number[] = [];
  const nameIndexes: number[] = [];
  const indexesByName = new Map<string, number>();
  const partOffsets = [0];
  const coordinateOffsets = [0];
  let coordinates = new Int32Array(1_024);

  function addPart(part: Coordinates): void {
    const offset = coordinateOffsets[coordinateOffsets.length - 1];
    if (offset + part.length > coordinates.length) {
      const grown = new Int32Array(2 * (offset + part.length));
      grown.set(coordinates);
      coordinates = grown;
    }
    coordinates.set(part, offset);
    coordinateOffsets.push(offset + part.length);
  }

  function buildSpatialIndex(): ArrayBufferLike {
    const spatialIndex = new Flatbush(types.length, 16, Int32Array);
    for (let index = 0; index < types.length; index++) {
      const start = coordinateOffsets[partOffsets[index]];
      const end = coordinateOffsets[partOffsets[index + 1]];
      const { minX, minY, maxX, maxY } = getBox(coordinates.subarray(start, end));
      spatialIndex.add(minX, minY, maxX, maxY);
    }
    spatialIndex.finish();
    return spatialIndex.data;
  }

  return {
    addFeature({ type, level, name, size, parts }, minZoom = 0) {
      const nameIndex = indexesByName.get(name) ?? indexesByName.size;
      indexesByName.set(name, nameIndex);
      nameIndexes.push(nameIndex);
      types.push(FEATURE_TYPES.indexOf(type));
      levels.push(LEVELS.indexOf(level));
      minZooms.push(Math.max(minZoom, MIN_ZOOMS[type]));
      sizes.push(size);
      parts.forEach(addPart);
      partOffsets.push(coordinateOffsets.length - 1);
    },
    serializeMap: () =>
      serialize({
        types: Uint8Array.from(types),
        levels: Uint8Array.from(levels),
        minZooms: Uint8Array.from(minZooms),
        sizes: Uint32Array.from(sizes),
        nameIndexes: Uint32Array.from(nameIndexes),
        names: [...indexesByName.keys()],
        partOffsets: Uint32Array.from(partOffsets),
        coordinateOffsets: Uint32Array.from(coordinateOffsets),
        coordinates: coordinates.subarray(0, coordinateOffsets.at(-1)),
        spatialIndex: types.length > 0 ? buildSpatialIndex() : null,
      } satisfies MapColumns),
  };
}

export function loadMapData(bytes: Uint8Array): MapData {
  const columns: MapColumns = deserialize(bytes);
  const { types, minZooms, partOffsets, coordinateOffsets, coordinates } = columns;
  const spatialIndex = columns.spatialIndex && Flatbush.from(columns.spatialIndex);

  function readFeature<Type extends FeatureType>(index: number): MapFeature<Type> {
    const parts: Coordinates[] = [];
    for (let part = partOffsets[index]; part < partOffsets[index + 1]; part++) {
      parts.push(coordinates.subarray(coordinateOffsets[part], coordinateOffsets[part + 1]));
    }
    return {
      type: FEATURE_TYPES[types[index]] as Type,
      level: LEVELS[columns.levels[index]],
      name: columns.names[columns.nameIndexes[index]],
      size: columns.sizes[index],
      parts,
    };
  }

  return {
    findFeatures(boxPt, zoom, isIncluded) {
      if (!spatialIndex) return [];
      const { minX, minY, maxX, maxY } = scaleBox(boxPt, 1 / getZoomScale(zoom));
      const isTypeIncluded = FEATURE_TYPES.map(isIncluded);
      const isVisible = (index: number) => minZooms[index] <= zoom && isTypeIncluded[types[index]];
      return spatialIndex
        .search(minX, minY, maxX, maxY, isVisible)
        .sort((first, second) => first - second)
        .map((index) => readFeature(index));
    },
  };
}
