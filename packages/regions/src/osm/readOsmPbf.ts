import { open, type FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import { getErrorMessage, RegionError } from '../regionError';
import { decodeBlock } from './decodeBlock';
import { decodeHeader } from './decodeHeader';
import type { OsmHeader, OsmNode, OsmRelation, OsmWay } from './osmTypes';
import { BlobField, BlobHeaderField } from './pbfFields';

const LENGTH_PREFIX_BYTES = 4;
// Both limits come from the format's specification.
const MAX_BLOB_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;

export interface OsmHandler {
  onNode?(node: OsmNode): void;
  onWay?(way: OsmWay): void;
  onRelation?(relation: OsmRelation): void;
  onProgress?(readBytes: number, totalBytes: number): void;
}

interface FileBlock {
  type: string;
  content: Uint8Array;
  endOffset: number;
}

async function readExactly(file: FileHandle, offset: number, length: number, maxLength: number) {
  if (length > maxLength) throw new Error(`a length of ${length} exceeds ${maxLength} bytes`);
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, offset);
  if (bytesRead < length) throw new Error(`the file is truncated at byte ${offset + bytesRead}`);
  return buffer;
}

function decompressBlob(blob: Uint8Array): Uint8Array {
  const reader = new PbfReader(blob);
  for (let field = reader.nextField(); field !== 0; field = reader.nextField()) {
    if (field === BlobField.raw) return reader.readBytes();
    if (field === BlobField.zlibData) {
      return inflateSync(reader.readBytes(), { maxOutputLength: MAX_BLOB_BYTES });
    }
  }
  throw new Error('its compression is not zlib');
}

async function readFileBlock(file: FileHandle, offset: number): Promise<FileBlock> {
  const prefix = await readExactly(file, offset, LENGTH_PREFIX_BYTES, LENGTH_PREFIX_BYTES);
  const headerOffset = offset + LENGTH_PREFIX_BYTES;
  const header = await readExactly(
    file,
    headerOffset,
    prefix.readUInt32BE(),
    MAX_BLOB_HEADER_BYTES,
  );
  let type = '';
  let blobLength = 0;
  new PbfReader(header).readFields((field, _, reader) => {
    if (field === BlobHeaderField.type) type = reader.readString();
    else if (field === BlobHeaderField.dataSize) blobLength = reader.readVarint();
  }, null);
  const blobOffset = headerOffset + header.length;
  const blob = await readExactly(file, blobOffset, blobLength, MAX_BLOB_BYTES);
  return { type, content: decompressBlob(blob), endOffset: blobOffset + blobLength };
}

async function readHeaderBlock(file: FileHandle, label: string) {
  const block = await readFileBlock(file, 0).catch(() => null);
  if (block?.type !== 'OSMHeader') {
    throw new RegionError(
      `${label} is not an OpenStreetMap PBF file: it has no complete OSMHeader block. ` +
        'Use an extract that ends in .osm.pbf.',
    );
  }
  try {
    return { header: decodeHeader(block.content), endOffset: block.endOffset };
  } catch (error) {
    throw new RegionError(`Cannot read the header of ${label}: ${getErrorMessage(error)}.`);
  }
}

function createBlockError(error: unknown, offset: number, label: string): RegionError {
  return new RegionError(
    `Cannot read the block at byte ${offset} of ${label}: ${getErrorMessage(error)}. ` +
      'Download the extract again.',
  );
}

/** Errors of the consuming loop do not reach this `catch`, so it wraps only decoding errors. */
function* decodeElements({ type, content }: FileBlock, offset: number, label: string) {
  try {
    if (type !== 'OSMData') throw new Error(`its type is ${JSON.stringify(type)}, not "OSMData"`);
    yield* decodeBlock(content);
  } catch (error) {
    throw createBlockError(error, offset, label);
  }
}

/**
 * Passes the elements of the .osm.pbf file at `filePath` to `handler` in file order, holding one
 * block in memory. Malformed input throws a RegionError that calls the file `label`.
 */
export async function readOsmPbf(
  filePath: string,
  handler: OsmHandler,
  label = filePath,
): Promise<OsmHeader> {
  const file = await open(filePath);
  try {
    const { size: totalBytes } = await file.stat();
    const { header, endOffset } = await readHeaderBlock(file, label);
    for (let offset = endOffset; offset < totalBytes;) {
      const block = await readFileBlock(file, offset).catch((error) => {
        throw createBlockError(error, offset, label);
      });
      for (const element of decodeElements(block, offset, label)) {
        if (element.type === 'node') handler.onNode?.(element.node);
        else if (element.type === 'way') handler.onWay?.(element.way);
        else handler.onRelation?.(element.relation);
      }
      offset = block.endOffset;
      handler.onProgress?.(offset, totalBytes);
    }
    return header;
  } finally {
    await file.close();
  }
}
