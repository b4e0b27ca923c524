import { textDecode, type SupportedEncoding } from '@borewit/text-codec';
import { GpxError } from './gpxError';

const XML_DECLARATION_BYTES = 200;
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
export function decodeText(bytes: Uint8Array): string {
  const encoding = getEncoding(bytes);
  try {
    return textDecode(bytes, encoding as SupportedEncoding);
  } catch {
    throw new GpxError(
      'unsupported_encoding',
      `This file uses the text encoding ${encoding}. Save it as UTF-8 and try again.`,
    );
  }
}
