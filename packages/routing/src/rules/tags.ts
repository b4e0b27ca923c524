export type Tags = Readonly<Record<string, string | undefined>>;

const METERS_PER_INCH = 0.0254;
const KILOMETERS_PER_MILE = 1.609344;
const MIN_CLEARANCE_M = 2.5;

/** The items of a semicolon list; empty for an absent tag. */
export function splitValues(value: string | undefined): string[] {
  if (value === undefined) return [];
  return value.includes(';') ? value.split(';').map((item) => item.trim()) : [value.trim()];
}

export function hasValue(value: string | undefined, candidates: readonly string[]): boolean {
  return splitValues(value).some((item) => candidates.includes(item));
}

/** Parses "2.3", "2,3 m" or 7'6". Returns NaN for any other value, such as "default". */
function parseHeightM(value: string): number {
  const imperial = /^(\d+)\s*(?:'|ft)\s*(\d+)?/.exec(value);
  if (!imperial) return parseFloat(value.replace(',', '.'));
  return (Number(imperial[1]) * 12 + Number(imperial[2] ?? 0)) * METERS_PER_INCH;
}

export function hasLowClearance(tags: Tags): boolean {
  return splitValues(tags.maxheight).some((value) => parseHeightM(value) < MIN_CLEARANCE_M);
}

/** The highest numeric `maxspeed` in km/h, or 0 if there is none. */
export function getMaxSpeedKmh(tags: Tags): number {
  const speedsKmh = splitValues(tags.maxspeed).map(
    (value) => (parseFloat(value) || 0) * (value.endsWith('mph') ? KILOMETERS_PER_MILE : 1),
  );
  return Math.max(0, ...speedsKmh);
}

export function isFord(tags: Tags): boolean {
  return tags.highway === 'ford' || (tags.ford !== undefined && tags.ford !== 'no');
}
