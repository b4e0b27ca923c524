/**
 * File layout, little-endian: a header of 32-bit words (magic number, version, checksum of all
 * later words, byte length of each section), then the sections, each padded to 8 bytes. The first
 * section is the metadata as JSON; the others are the typed arrays of ARRAY_TYPES.
 */
import { strFromU8, strToU8 } from 'fflate';
import Flatbush from 'flatbush';
import type { Graph, GraphData, GraphMetadata } from './graph';

/**
 * Increment when the layout or the meaning of a field changes. A change of rules or costs needs no
 * new version: a stored graph embeds those of its import and stays consistent.
 */
export const GRAPH_FORMAT_VERSION = 2;

const MAGIC_NUMBER = 0x52475748; // "HWGR"
const ALIGNMENT_BYTES = 8;
const HeaderWord = { magicNumber: 0, version: 1, checksum: 2, firstSectionLength: 3 };

type ArrayName = Exclude<keyof GraphData, keyof GraphMetadata>;

const ARRAY_TYPES = {
  vertexClassIndexes: Uint32Array,
  arcTails: Uint32Array,
  edgeClassIndexes: Uint32Array,
  edgeNameIndexes: Uint32Array,
  edgePointOffsets: Uint32Array,
  pointCoordinates: Int32Array,
  edgeLengthsM: Float32Array,
  arcBearingsDeg: Uint16Array,
  arcCosts: Float32Array,
  junctionOffsets: Uint32Array,
  junctionArcs: Uint32Array,
  searchOffsets: Uint32Array,
  searchArcs: Uint32Array,
  vertexComponents: Uint32Array,
  vertexZones: Uint32Array,
  vertexPositionsM: Float32Array,
  landmarkCosts: Float32Array,
  indexedEdges: Uint32Array,
  spatialIndexBytes: Uint8Array,
} satisfies { [Name in ArrayName]: new (length: number) => GraphData[Name] };

const ARRAY_NAMES = Object.keys(ARRAY_TYPES) as ArrayName[];
const SECTION_COUNT = 1 + ARRAY_NAMES.length;
const HEADER_BYTES = alignLength(4 * (HeaderWord.firstSectionLength + SECTION_COUNT));

export class GraphFormatError extends Error {
  override name = 'GraphFormatError';
}

function alignLength(byteLength: number): number {
  return Math.ceil(byteLength / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

/** The byte offset of each section, followed by the length of the file. */
function getSectionOffsets(sectionLengths: readonly number[]): number[] {
  const offsets = [HEADER_BYTES];
  sectionLengths.forEach((length, index) => offsets.push(offsets[index] + alignLength(length)));
  return offsets;
}

/** A multiplicative hash. Each round is a bijection, so it detects any change of one word. */
function computeChecksum(words: Uint32Array): number {
  let hash = 0;
  for (let index = HeaderWord.checksum + 1; index < words.length; index++) {
    hash = Math.imul(hash ^ words[index], 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return hash >>> 0;
}

export function serializeGraph(data: GraphData): Uint8Array {
  const { bounds, wayClasses, nodeClasses, names } = data;
  const metadata: GraphMetadata = { bounds, wayClasses, nodeClasses, names };
  const sections = [strToU8(JSON.stringify(metadata)), ...ARRAY_NAMES.map((name) => data[name])];
  const sectionLengths = sections.map((section) => section.byteLength);
  const offsets = getSectionOffsets(sectionLengths);

  const bytes = new Uint8Array(offsets[SECTION_COUNT]);
  sections.forEach(({ buffer, byteOffset, byteLength }, index) => {
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offsets[index]);
  });
  const words = new Uint32Array(bytes.buffer);
  words[HeaderWord.magicNumber] = MAGIC_NUMBER;
  words[HeaderWord.version] = GRAPH_FORMAT_VERSION;
  words.set(sectionLengths, HeaderWord.firstSectionLength);
  words[HeaderWord.checksum] = computeChecksum(words);
  return bytes;
}

/** Validates `bytes`, which must be aligned, and returns a view of each section. */
function readSections(bytes: Uint8Array): Uint8Array[] {
  const words = new Uint32Array(bytes.buffer, bytes.byteOffset, Math.floor(bytes.length / 4));
  if (bytes.length < HEADER_BYTES || words[HeaderWord.magicNumber] !== MAGIC_NUMBER) {
    throw new GraphFormatError(`The ${bytes.length} bytes do not start with a graph header.`);
  }
  if (words[HeaderWord.version] !== GRAPH_FORMAT_VERSION) {
    throw new GraphFormatError(
      `The graph has format version ${words[HeaderWord.version]}, but version ` +
        `${GRAPH_FORMAT_VERSION} is required. Import the region again.`,
    );
  }
  const { firstSectionLength } = HeaderWord;
  const lengths = Array.from(
    words.subarray(firstSectionLength, firstSectionLength + SECTION_COUNT),
  );
  const offsets = getSectionOffsets(lengths);
  if (offsets[SECTION_COUNT] !== bytes.length) {
    throw new GraphFormatError(
      `The graph has ${bytes.length} bytes, but its header declares ${offsets[SECTION_COUNT]}.`,
    );
  }
  if (words[HeaderWord.checksum] !== computeChecksum(words)) {
    throw new GraphFormatError('The graph is corrupt: its checksum does not match its content.');
  }
  return lengths.map((length, index) => bytes.subarray(offsets[index], offsets[index] + length));
}

/**
 * Returns a graph whose arrays are views into `bytes` (into a copy, if `bytes` is not aligned to
 * 8 bytes). Throws GraphFormatError if `bytes` is corrupt or has another format version.
 */
export function loadGraph(bytes: Uint8Array): Graph {
  const alignedBytes = bytes.byteOffset % ALIGNMENT_BYTES === 0 ? bytes : new Uint8Array(bytes);
  const buffer = alignedBytes.buffer as ArrayBuffer;
  const [metadataSection, ...arraySections] = readSections(alignedBytes);
  const metadata: GraphMetadata = JSON.parse(strFromU8(metadataSection));
  const arrays = Object.fromEntries(
    ARRAY_NAMES.map((name, index) => {
      const { byteOffset, byteLength } = arraySections[index];
      const ArrayType = ARRAY_TYPES[name];
      return [name, new ArrayType(buffer, byteOffset, byteLength / ArrayType.BYTES_PER_ELEMENT)];
    }),
  ) as Pick<GraphData, ArrayName>;
  const spatialIndex =
    arrays.indexedEdges.length === 0
      ? null
      : Flatbush.from(buffer, arrays.spatialIndexBytes.byteOffset);
  return { ...metadata, ...arrays, spatialIndex };
}
