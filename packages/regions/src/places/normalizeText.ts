/** Letters that Unicode decomposition leaves alone, with their usual ASCII spelling. */
const ASCII_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};
const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
const ABBREVIATIONS: Record<string, string> = {
  rd: 'road',
  ln: 'lane',
  ct: 'court',
  gdns: 'gardens',
  gt: 'great',
  sankt: 'st',
  saint: 'st',
  sint: 'st',
};
/** The "d-" of "d-71083". */
const COUNTRY_PREFIX_PATTERN = /\b[a-z]{1,2}-(?=\d{4,5}\b)/g;

function replaceLetters(text: string, replacements: Record<string, string>): string {
  return text.replace(/\P{ASCII}/gu, (letter) => replacements[letter] ?? letter);
}

/** Lower-case words of `text` without accents or punctuation: "Église-Saint-Loup" has three. */
function splitWords(text: string): string[] {
  return replaceLetters(text.toLowerCase().normalize('NFKD'), ASCII_LETTERS)
    .replace(/[\p{M}'’]/gu, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}

/** `text` without case, accents, punctuation or spaces: "LE15 6AA" gives "le156aa". */
export function getCompactKey(text: string): string {
  return splitWords(text).join('');
}

/**
 * The words of `text`, once for each distinct way to write it: "Mötzingen" gives "motzingen" and
 * "moetzingen", and "Mill Rd" gives "mill rd" and "mill road".
 */
export function getSpellings(text: string): string[][] {
  const plainWords = splitWords(text);
  const standardText = text.toLowerCase().normalize().replace(COUNTRY_PREFIX_PATTERN, '');
  const standardWords = splitWords(replaceLetters(standardText, DIGRAPHS)).map((word) =>
    Object.hasOwn(ABBREVIATIONS, word) ? ABBREVIATIONS[word] : word,
  );
  const spellings = [plainWords, standardWords];
  // As one letter, so that mistyping it counts as one typo.
  if (text.includes('ß')) spellings.push(splitWords(text.replaceAll('ß', 's')));
  return [...new Map(spellings.map((words) => [words.join(), words])).values()];
}
