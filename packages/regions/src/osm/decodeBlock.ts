import { PbfReader } from 'pbf';
import type { OsmBlock, OsmNode, OsmRelation, OsmWay, Tags } from './osmTypes';
import {
  BlockField,
  DEFAULT_DATE_GRANULARITY_MS,
  DEFAULT_GRANULARITY,
  DenseNodesField,
  ElementField,
  GroupField,
  InfoField,
  NANODEGREES_PER_DEGREE,
  NodeField,
  RelationField,
  StringTableField,
  WAY_MEMBER_TYPE,
  WayField,
} from './pbfFields';

/** What a block's elements refer to: its string table, coordinate grid (nanodegrees) and time unit. */
interface BlockContext {
  strings: string[];
  granularity: number;
  latOffset: number;
  lonOffset: number;
  dateGranularityMs: number;
}

function readDeltas(reader: PbfReader): number[] {
  const values = reader.readPackedSVarint();
  for (let index = 1; index < values.length; index++) values[index] += values[index - 1];
  return values;
}

function getString({ strings }: BlockContext, index: number): string {
  if (!(index < strings.length)) {
    throw new Error(`string index ${index} is outside a table of ${strings.length}`);
  }
  return strings[index];
}

function createNode(context: BlockContext, id: number, lat: number, lon: number): OsmNode {
  const node = {
    id,
    lat: (context.latOffset + context.granularity * lat) / NANODEGREES_PER_DEGREE,
    lon: (context.lonOffset + context.granularity * lon) / NANODEGREES_PER_DEGREE,
    tags: null,
  };
  if (!(Math.abs(node.lat) <= 90 && Math.abs(node.lon) <= 180)) {
    throw new Error(`node ${id} has the invalid position ${node.lat}, ${node.lon}`);
  }
  return node;
}

/** Reads the message at the reader's position. Returns its tags and passes on all other fields. */
function readElement(
  reader: PbfReader,
  context: BlockContext,
  readField: (field: number) => void,
): Tags {
  const keyIndexes: number[] = [];
  const valueIndexes: number[] = [];
  reader.readMessage((field) => {
    if (field === ElementField.keys) reader.readPackedVarint(keyIndexes);
    else if (field === ElementField.values) reader.readPackedVarint(valueIndexes);
    else readField(field);
  }, null);
  const tags: Tags = {};
  for (let index = 0; index < keyIndexes.length; index++) {
    tags[getString(context, keyIndexes[index])] = getString(context, valueIndexes[index]);
  }
  return tags;
}

function readNode(reader: PbfReader, context: BlockContext): OsmNode {
  let id = 0;
  let lat = NaN;
  let lon = NaN;
  const tags = readElement(reader, context, (field) => {
    if (field === ElementField.id) id = reader.readSVarint();
    else if (field === NodeField.lat) lat = reader.readSVarint();
    else if (field === NodeField.lon) lon = reader.readSVarint();
  });
  const node = createNode(context, id, lat, lon);
  if (Object.keys(tags).length > 0) node.tags = tags;
  return node;
}

function readDenseNodes(reader: PbfReader, context: BlockContext, nodes: OsmNode[]): void {
  let ids: number[] = [];
  let lats: number[] = [];
  let lons: number[] = [];
  const keysAndValues: number[] = [];
  reader.readMessage((field) => {
    if (field === DenseNodesField.ids) ids = readDeltas(reader);
    else if (field === DenseNodesField.lats) lats = readDeltas(reader);
    else if (field === DenseNodesField.lons) lons = readDeltas(reader);
    else if (field === DenseNodesField.keysAndValues) reader.readPackedVarint(keysAndValues);
  }, null);

  // keysAndValues holds (key, value)* 0 for each node, or is empty if no node has tags.
  let cursor = 0;
  for (let index = 0; index < ids.length; index++) {
    const node = createNode(context, ids[index], lats[index], lons[index]);
    for (; cursor < keysAndValues.length && keysAndValues[cursor] !== 0; cursor += 2) {
      node.tags ??= {};
      node.tags[getString(context, keysAndValues[cursor])] = getString(
        context,
        keysAndValues[cursor + 1],
      );
    }
    cursor++;
    nodes.push(node);
  }
}

function readEditTimeMs(reader: PbfReader, context: BlockContext): number {
  let editedAtMs = 0;
  reader.readMessage((field) => {
    if (field === InfoField.timestamp) editedAtMs = reader.readVarint() * context.dateGranularityMs;
  }, null);
  if (Number.isNaN(new Date(editedAtMs).getTime())) {
    throw new Error(`a way has the invalid edit time ${editedAtMs} ms`);
  }
  return editedAtMs;
}

function readWay(reader: PbfReader, context: BlockContext): OsmWay {
  let id = 0;
  let nodeIds: number[] = [];
  let editedAtMs = 0;
  const tags = readElement(reader, context, (field) => {
    if (field === ElementField.id) id = reader.readVarint(true);
    else if (field === WayField.nodeIds) nodeIds = readDeltas(reader);
    else if (field === ElementField.info) editedAtMs = readEditTimeMs(reader, context);
  });
  return { id, tags, nodeIds, editedAtMs };
}

function readRelation(reader: PbfReader, context: BlockContext): OsmRelation {
  let id = 0;
  let memberIds: number[] = [];
  const memberTypes: number[] = [];
  const tags = readElement(reader, context, (field) => {
    if (field === ElementField.id) id = reader.readVarint(true);
    else if (field === RelationField.memberIds) memberIds = readDeltas(reader);
    else if (field === RelationField.memberTypes) reader.readPackedVarint(memberTypes);
  });
  return {
    id,
    tags,
    wayIds: memberIds.filter((_, index) => memberTypes[index] === WAY_MEMBER_TYPE),
  };
}

/** Decodes a PrimitiveBlock message. Throws on malformed input. */
export function decodeBlock(bytes: Uint8Array): OsmBlock {
  const context: BlockContext = {
    strings: [],
    granularity: DEFAULT_GRANULARITY,
    latOffset: 0,
    lonOffset: 0,
    dateGranularityMs: DEFAULT_DATE_GRANULARITY_MS,
  };
  // The grid fields follow the groups, so the groups are decoded in a second pass.
  const groups: Uint8Array[] = [];
  new PbfReader(bytes).readFields((field, _, reader) => {
    if (field === BlockField.group) groups.push(reader.readBytes());
    else if (field === BlockField.granularity) context.granularity = reader.readVarint();
    else if (field === BlockField.latOffset) context.latOffset = reader.readVarint(true);
    else if (field === BlockField.lonOffset) context.lonOffset = reader.readVarint(true);
    else if (field === BlockField.dateGranularity) context.dateGranularityMs = reader.readVarint();
    else if (field === BlockField.stringTable) {
      reader.readMessage((tableField) => {
        if (tableField === StringTableField.string) context.strings.push(reader.readString());
      }, null);
    }
  }, null);

  const block: OsmBlock = { nodes: [], ways: [], relations: [] };
  for (const group of groups) {
    new PbfReader(group).readFields((field, _, reader) => {
      if (field === GroupField.denseNodes) readDenseNodes(reader, context, block.nodes);
      else if (field === GroupField.node) block.nodes.push(readNode(reader, context));
      else if (field === GroupField.way) block.ways.push(readWay(reader, context));
      else if (field === GroupField.relation) block.relations.push(readRelation(reader, context));
    }, null);
  }
  return block;
}
