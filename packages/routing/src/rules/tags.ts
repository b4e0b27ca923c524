export type Tags = Readonly<Record<string, string | undefined>>;

const METERS_PER_INCH = 0.0254;
const KILOMETERS_PER_MILE = 1.609344;
const MIN_CLEARANCE_M = 2.5;
const URBAN_SPEED_KMH = 50;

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

/** Parses "50", "30 mph" or "DE:urban". Returns 0 for any other value, such as "signals". */
function parseSpeedKmh(value: string): number {
  if (value.endsWith(':urban')) return URBAN_SPEED_KMH;
  return (parseFloat(value) || 0) * (value.endsWith('mph') ? KILOMETERS_PER_MILE : 1);
}

/** The highest `maxspeed` in km/h, or 0 if it is unknown. */
export function getMaxSpeedKmh(tags: Tags): number {
  return Math.max(0, ...splitValues(tags.maxspeed).map(parseSpeedKmh));
}

export function isFord(tags: Tags): boolean {
  return tags.highway === 'ford' || (tags.ford !== undefined && tags.ford !== 'no');
}
