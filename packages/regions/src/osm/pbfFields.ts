/** Field numbers of the OSM PBF format's messages (fileformat.proto and osmformat.proto). */
export const BlobHeaderField = { type: 1, dataSize: 3 } as const;
export const BlobField = { raw: 1, rawSize: 2, zlibData: 3 } as const;
export const HeaderField = { bbox: 1, requiredFeature: 4, replicationTimestamp: 32 } as const;
export const BboxField = { left: 1, right: 2, top: 3, bottom: 4 } as const;
export const BlockField = {
  stringTable: 1,
  group: 2,
  granularity: 17,
  dateGranularity: 18,
  latOffset: 19,
  lonOffset: 20,
} as const;
export const StringTableField = { string: 1 } as const;
export const GroupField = { node: 1, denseNodes: 2, way: 3, relation: 4 } as const;
/** Shared by Node, Way and Relation. */
export const ElementField = { id: 1, keys: 2, values: 3, info: 4 } as const;
export const InfoField = { timestamp: 2 } as const;
export const NodeField = { lat: 8, lon: 9 } as const;
export const DenseNodesField = { ids: 1, lats: 8, lons: 9, keysAndValues: 10 } as const;
export const WayField = { nodeIds: 8 } as const;
export const RelationField = { roles: 8, memberIds: 9, memberTypes: 10 } as const;

export const WAY_MEMBER_TYPE = 1;
export const NANODEGREES_PER_DEGREE = 1e9;
export const DEFAULT_GRANULARITY = 100;
export const DEFAULT_DATE_GRANULARITY_MS = 1_000;
