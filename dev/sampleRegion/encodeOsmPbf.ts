import { deflateSync } from 'node:zlib';
import { SECOND_MS, type Bounds } from '@hoofway/core';
import {
  pbfFields,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
  type Tags,
} from '@hoofway/regions';
import { PbfWriter } from 'pbf';

const { BboxField, BlobField, BlobHeaderField, BlockField, DenseNodesField, ElementField } =
  pbfFields;
const { GroupField, HeaderField, RelationField, StringTableField, WayField } = pbfFields;
const { DEFAULT_GRANULARITY, NANODEGREES_PER_DEGREE, WAY_MEMBER_TYPE } = pbfFields;

const ELEMENTS_PER_BLOCK = 8_000;

export interface OsmDocument {
  bounds?: Bounds;
  timestamp?: string;
  nodes: OsmNode[];
  ways: Omit<OsmWay, 'editedAtMs'>[];
  relations?: OsmRelation[];
}

type StringIndexer = (text: string) => number;
type GroupWriter<Element> = (writer: PbfWriter, elements: Element[], index: StringIndexer) => void;

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function getDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

/** Frames `content` as the format's length prefix, BlobHeader and zlib-compressed Blob. */
export function encodeFileBlock(type: string, content: Uint8Array): Buffer {
  const blob = encodeMessage((writer) => {
    writer.writeVarintField(BlobField.rawSize, content.length);
    writer.writeBytesField(BlobField.zlibData, deflateSync(content));
  });
  const header = encodeMessage((writer) => {
    writer.writeStringField(BlobHeaderField.type, type);
    writer.writeVarintField(BlobHeaderField.dataSize, blob.length);
  });
  const prefix = Buffer.alloc(4);
  prefix.writeUInt32BE(header.length);
  return Buffer.concat([prefix, header, blob]);
}

function encodeBounds({ minLat, minLon, maxLat, maxLon }: Bounds): Uint8Array {
  return encodeMessage((writer) => {
    writer.writeSVarintField(BboxField.left, Math.round(minLon * NANODEGREES_PER_DEGREE));
    writer.writeSVarintField(BboxField.right, Math.round(maxLon * NANODEGREES_PER_DEGREE));
    writer.writeSVarintField(BboxField.top, Math.round(maxLat * NANODEGREES_PER_DEGREE));
    writer.writeSVarintField(BboxField.bottom, Math.round(minLat * NANODEGREES_PER_DEGREE));
  });
}

function encodeHeader({ bounds, timestamp }: OsmDocument): Uint8Array {
  return encodeMessage((writer) => {
    if (bounds) writer.writeBytesField(HeaderField.bbox, encodeBounds(bounds));
    writer.writeStringField(HeaderField.requiredFeature, 'OsmSchema-V0.6');
    writer.writeStringField(HeaderField.requiredFeature, 'DenseNodes');
    if (timestamp) {
      writer.writeVarintField(HeaderField.replicationTimestamp, Date.parse(timestamp) / SECOND_MS);
    }
  });
}

function writeIdAndTags(writer: PbfWriter, id: number, tags: Tags, index: StringIndexer): void {
  writer.writeVarintField(ElementField.id, id);
  writer.writePackedVarint(ElementField.keys, Object.keys(tags).map(index));
  writer.writePackedVarint(ElementField.values, Object.values(tags).map(index));
}

const writeNodes: GroupWriter<OsmNode> = (groupWriter, nodes, index) => {
  const toUnits = (degrees: number) =>
    Math.round((degrees * NANODEGREES_PER_DEGREE) / DEFAULT_GRANULARITY);
  const message = encodeMessage((writer) => {
    writer.writePackedSVarint(DenseNodesField.ids, getDeltas(nodes.map(({ id }) => id)));
    writer.writePackedSVarint(
      DenseNodesField.lats,
      getDeltas(nodes.map(({ lat }) => toUnits(lat))),
    );
    writer.writePackedSVarint(
      DenseNodesField.lons,
      getDeltas(nodes.map(({ lon }) => toUnits(lon))),
    );
    writer.writePackedVarint(
      DenseNodesField.keysAndValues,
      nodes.flatMap(({ tags }) => [
        ...Object.entries(tags ?? {})
          .flat()
          .map(index),
        0,
      ]),
    );
  });
  groupWriter.writeBytesField(GroupField.denseNodes, message);
};

const writeWays: GroupWriter<OsmDocument['ways'][number]> = (groupWriter, ways, index) => {
  for (const { id, tags, nodeIds } of ways) {
    const message = encodeMessage((writer) => {
      writeIdAndTags(writer, id, tags, index);
      writer.writePackedSVarint(WayField.nodeIds, getDeltas(nodeIds));
    });
    groupWriter.writeBytesField(GroupField.way, message);
  }
};

const writeRelations: GroupWriter<OsmRelation> = (groupWriter, relations, index) => {
  for (const { id, tags, wayIds } of relations) {
    const message = encodeMessage((writer) => {
      writeIdAndTags(writer, id, tags, index);
      writer.writePackedVarint(RelationField.roles, Array(wayIds.length).fill(index('')));
      writer.writePackedSVarint(RelationField.memberIds, getDeltas(wayIds));
      writer.writePackedVarint(
        RelationField.memberTypes,
        Array(wayIds.length).fill(WAY_MEMBER_TYPE),
      );
    });
    groupWriter.writeBytesField(GroupField.relation, message);
  }
};

function encodeDataBlock<Element>(elements: Element[], writeGroup: GroupWriter<Element>) {
  // Index 0 is the delimiter in dense nodes, so no string may have it.
  const indexesByString = new Map<string, number>();
  const getStringIndex = (text: string) => {
    const stringIndex = indexesByString.get(text) ?? indexesByString.size + 1;
    indexesByString.set(text, stringIndex);
    return stringIndex;
  };
  const group = encodeMessage((writer) => writeGroup(writer, elements, getStringIndex));
  const stringTable = encodeMessage((writer) => {
    for (const text of ['', ...indexesByString.keys()]) {
      writer.writeStringField(StringTableField.string, text);
    }
  });
  return encodeMessage((writer) => {
    writer.writeBytesField(BlockField.stringTable, stringTable);
    writer.writeBytesField(BlockField.group, group);
  });
}

function encodeDataBlocks<Element>(elements: Element[], writeGroup: GroupWriter<Element>) {
  return Array.from({ length: Math.ceil(elements.length / ELEMENTS_PER_BLOCK) }, (_, index) => {
    const start = index * ELEMENTS_PER_BLOCK;
    const content = encodeDataBlock(elements.slice(start, start + ELEMENTS_PER_BLOCK), writeGroup);
    return { type: 'OSMData', content };
  });
}

/** The uncompressed blocks of `document`, in file order. */
export function encodeBlocks(document: OsmDocument): { type: string; content: Uint8Array }[] {
  return [
    { type: 'OSMHeader', content: encodeHeader(document) },
    ...encodeDataBlocks(document.nodes, writeNodes),
    ...encodeDataBlocks(document.ways, writeWays),
    ...encodeDataBlocks(document.relations ?? [], writeRelations),
  ];
}

export function encodeOsmPbf(document: OsmDocument): Buffer {
  return Buffer.concat(
    encodeBlocks(document).map(({ type, content }) => encodeFileBlock(type, content)),
  );
}
