import { SECOND_MS, type Bounds } from '@hoofway/core';
import { PbfReader } from 'pbf';
import type { OsmHeader } from './osmTypes';
import { BboxField, HeaderField, NANODEGREES_PER_DEGREE } from './pbfFields';

const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

function decodeBounds(bytes: Uint8Array): Bounds {
  const reader = new PbfReader(bytes);
  const bounds = { minLat: 0, minLon: 0, maxLat: 0, maxLon: 0 };
  const readDegrees = () => reader.readSVarint() / NANODEGREES_PER_DEGREE;
  reader.readFields((field) => {
    if (field === BboxField.left) bounds.minLon = readDegrees();
    else if (field === BboxField.right) bounds.maxLon = readDegrees();
    else if (field === BboxField.top) bounds.maxLat = readDegrees();
    else if (field === BboxField.bottom) bounds.minLat = readDegrees();
  }, null);
  return bounds;
}

/** Decodes a HeaderBlock message, and throws if it requires an unsupported feature. */
export function decodeHeader(bytes: Uint8Array): OsmHeader {
  const reader = new PbfReader(bytes);
  const header: OsmHeader = { bounds: null, timestamp: null };
  reader.readFields((field) => {
    if (field === HeaderField.bbox) {
      header.bounds = decodeBounds(reader.readBytes());
    } else if (field === HeaderField.replicationTimestamp) {
      const epochSec = reader.readVarint();
      if (epochSec > 0) header.timestamp = new Date(epochSec * SECOND_MS).toISOString();
    } else if (field === HeaderField.requiredFeature) {
      const feature = reader.readString();
      if (!SUPPORTED_FEATURES.includes(feature)) {
        throw new Error(`it requires the unsupported feature ${JSON.stringify(feature)}`);
      }
    }
  }, null);
  return header;
}
