import { textDecode, type SupportedEncoding } from '@borewit/text-codec';
import { GpxError } from './gpxError';

const XML_DECLARATION_BYTES = 200;
const MAX_ASCII_BYTE = 0x7f;
/** A declaration that is readable as single bytes is not in UTF-16, whatever it says. */
const DECLARED_ENCODING_PATTERN = /<\?xml[^>]*encoding\s*=\s*["'](?!utf-16)([\w.-]+)/i;

/** XML names its encoding by a byte order mark or in its declaration. */
function getEncoding(bytes: Uint8Array): string {
  const start = textDecode(bytes.subarray(0, XML_DECLARATION_BYTES), 'latin1');
  if (start.startsWith('\xef\xbb\xbf')) return 'utf-8';
  if (start.startsWith('\xff\xfe')) return 'utf-16le';
  if (start.startsWith('\xfe\xff')) return 'utf-16be';
  return DECLARED_ENCODING_PATTERN.exec(start)?.[1] ?? 'utf-8';
}

/** Expo's `TextDecoder` reads UTF-8 only, which is why this takes a library. */
export function decodeText(bytes: Uint8Array, encoding = getEncoding(bytes)): string {
  try {
    return textDecode(bytes, encoding as SupportedEncoding);
  } catch {
    throw new GpxError(
      'unsupported_encoding',
      `This file uses the text encoding ${encoding}. Save it as UTF-8 and try again.`,
    );
  }
}

/** Two ASCII bytes at an even offset begin a character in UTF-8, UTF-16 and every code page. */
function findCharacterStart(bytes: Uint8Array, minOffset: number): number {
  let offset = minOffset + (minOffset % 2);
  while (bytes[offset] > MAX_ASCII_BYTE || bytes[offset + 1] > MAX_ASCII_BYTE) offset += 2;
  return Math.min(offset, bytes.length);
}

/** Decodes `bytes` in chunks of about `chunkSizeBytes`, because Expo decodes in JavaScript. */
export function* decodeTextChunks(bytes: Uint8Array, chunkSizeBytes: number) {
  const encoding = getEncoding(bytes);
  let startOffset = 0;
  while (startOffset < bytes.length) {
    const endOffset = findCharacterStart(bytes, startOffset + chunkSizeBytes);
    yield { text: decodeText(bytes.subarray(startOffset, endOffset), encoding), endOffset };
    startOffset = endOffset;
  }
}
