import { PbfReader } from 'pbf';
import type { OsmElement, OsmNode, OsmRelation, OsmWay, Tags } from './osmTypes';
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

/** Without a prototype, V8 stores the keys in a hash table and not as one shape per key set. */
function createTags(): Tags {
  return Object.create(null);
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
  const tags = createTags();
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

/** Reads the message's packed columns in step, since one message may hold millions of nodes. */
function* decodeDenseNodes(bytes: Uint8Array, context: BlockContext): Generator<OsmElement> {
  const columns = new Map<number, Uint8Array>();
  new PbfReader(bytes).readFields(
    (field, _, reader) => columns.set(field, reader.readBytes()),
    null,
  );
  const openColumn = (field: number) => new PbfReader(columns.get(field) ?? new Uint8Array());
  const ids = openColumn(DenseNodesField.ids);
  const lats = openColumn(DenseNodesField.lats);
  const lons = openColumn(DenseNodesField.lons);
  // (key, value)* 0 for each node, or empty if no node has tags.
  const keysAndValues = openColumn(DenseNodesField.keysAndValues);
  const readKeyIndex = () => (keysAndValues.length === 0 ? 0 : keysAndValues.readVarint());

  let id = 0;
  let lat = 0;
  let lon = 0;
  while (ids.pos < ids.length) {
    id += ids.readSVarint();
    lat += lats.readSVarint();
    lon += lons.readSVarint();
    const node = createNode(context, id, lat, lon);
    for (let keyIndex = readKeyIndex(); keyIndex !== 0; keyIndex = readKeyIndex()) {
      node.tags ??= createTags();
      node.tags[getString(context, keyIndex)] = getString(context, keysAndValues.readVarint());
    }
    yield { type: 'node', node };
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

/** Yields the elements of a PrimitiveBlock message one by one. Throws on malformed input. */
export function* decodeBlock(bytes: Uint8Array): Generator<OsmElement> {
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

  for (const group of groups) {
    const reader = new PbfReader(group);
    for (let field = reader.nextField(); field !== 0; field = reader.nextField()) {
      if (field === GroupField.denseNodes) yield* decodeDenseNodes(reader.readBytes(), context);
      else if (field === GroupField.node) yield { type: 'node', node: readNode(reader, context) };
      else if (field === GroupField.way) yield { type: 'way', way: readWay(reader, context) };
      else if (field === GroupField.relation)
        yield { type: 'relation', relation: readRelation(reader, context) };
    }
  }
}
