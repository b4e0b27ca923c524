import { hasRidingDesignation, isRoad, type WayCategory } from './categories';
import { hasLowClearance, hasValue, splitValues, type Tags } from './tags';

/** From most to least restrictive. */
const ACCESS_LEVELS = [
  'forbidden',
  /** Usable only to leave the start or to reach the end. */
  'private',
  'dismount',
  /** Signed for agricultural or forestry traffic. */
  'restricted',
  /** Untagged, in a country whose default gives no right to ride. */
  'unconfirmed',
  'allowed',
  /** Tagged for riding. */
  'permitted',
] as const;

export type Access = (typeof ACCESS_LEVELS)[number];
export type Direction = 'forward' | 'backward';

const ACCESS_BY_VALUE = new Map<string, Access>([
  ['no', 'forbidden'],
  ['use_sidepath', 'forbidden'],
  ['military', 'forbidden'],
  ['emergency', 'forbidden'],
  ['private', 'private'],
  ['destination', 'private'],
  ['customers', 'private'],
  ['delivery', 'private'],
  ['residents', 'private'],
  ['permit', 'private'],
  ['dismount', 'dismount'],
  ['agricultural', 'restricted'],
  ['forestry', 'restricted'],
  ['discouraged', 'restricted'],
  ['yes', 'permitted'],
  ['designated', 'permitted'],
  ['official', 'permitted'],
  ['permissive', 'permitted'],
]);

/** Access to untagged tracks and paths. Both are allowed in a country that is not listed. */
const COUNTRY_DEFAULTS: Record<string, Partial<Record<WayCategory, Access>> | undefined> = {
  GB: { track: 'unconfirmed', path: 'forbidden' },
  AT: { track: 'unconfirmed', path: 'unconfirmed' },
  NL: { track: 'unconfirmed', path: 'unconfirmed' },
};

const FORBIDDEN_CATEGORIES: WayCategory[] = ['motorway', 'construction', 'steps'];
const IMPASSABLE_HORSE_SCALES = ['critical', 'dangerous', 'impossible'];
const IMPASSABLE_SAC_SCALES = [
  'demanding_mountain_hiking',
  'alpine_hiking',
  'demanding_alpine_hiking',
  'difficult_alpine_hiking',
];
const ONEWAY_VALUES: Record<Direction, string[]> = {
  forward: ['yes', 'true', '1'],
  backward: ['-1', 'reverse'],
};

export function getStrictestAccess(levels: readonly (Access | undefined)[]): Access | undefined {
  return ACCESS_LEVELS.find((level) => levels.includes(level));
}

/** The most restrictive known item of an access tag's `value`. */
export function parseAccess(value: string | undefined): Access | undefined {
  return getStrictestAccess(splitValues(value).map((item) => ACCESS_BY_VALUE.get(item)));
}

/** True for a way that no access tag opens. */
function isImpassable(tags: Tags, category: WayCategory): boolean {
  return (
    FORBIDDEN_CATEGORIES.includes(category) ||
    hasValue(tags.horse_scale, IMPASSABLE_HORSE_SCALES) ||
    hasValue(tags.sac_scale, IMPASSABLE_SAC_SCALES) ||
    tags.highway === 'via_ferrata' ||
    tags.via_ferrata_scale !== undefined ||
    hasLowClearance(tags)
  );
}

function isAgainstOneway(tags: Tags, category: WayCategory, direction: Direction): boolean {
  const impliedOneway = hasValue(tags.junction, ['roundabout', 'circular']) ? 'yes' : undefined;
  const roadOneway = isRoad(category) ? (tags.oneway ?? impliedOneway) : undefined;
  const opposite = direction === 'forward' ? 'backward' : 'forward';
  return hasValue(tags['oneway:horse'] ?? roadOneway, ONEWAY_VALUES[opposite]);
}

function isReservedForOthers(tags: Tags, category: WayCategory): boolean {
  if (category === 'footway' || category === 'cycleway') return true;
  const isPublicFootpath = hasValue(tags.designation, ['public_footpath']);
  if (category === 'track') return isPublicFootpath;
  const isDesignated = [tags.foot, tags.bicycle].some((value) =>
    hasValue(value, ['designated', 'official']),
  );
  return category === 'path' && (isPublicFootpath || isDesignated);
}

/** Applies `horse`, then `designation`, then `access`, then the default of `country`. */
export function getAccess(
  tags: Tags,
  category: WayCategory,
  country: string,
  direction: Direction,
): Access {
  if (isImpassable(tags, category)) return 'forbidden';
  const directedAccess = parseAccess(tags[`horse:${direction}`]);
  if (directedAccess) return directedAccess;
  if (isAgainstOneway(tags, category, direction)) return 'forbidden';

  const horseAccess = parseAccess(tags.horse);
  if (horseAccess) return horseAccess;
  if (hasRidingDesignation(tags)) return 'permitted';
  if (isReservedForOthers(tags, category)) return 'forbidden';

  const generalAccess = parseAccess(tags.access);
  if (generalAccess && generalAccess !== 'permitted') return generalAccess;
  if (category === 'bridleway') return 'permitted';
  if (generalAccess) return 'allowed';
  return COUNTRY_DEFAULTS[country]?.[category] ?? 'allowed';
}

/** The text of a conditional tag with a clause that can close the way to a rider, or null. */
export function getAccessCondition(tags: Tags): string | null {
  const canForbid = (text: string | undefined) =>
    splitValues(text).some((clause) => {
      const access = parseAccess(clause.split('@')[0]);
      return access === 'forbidden' || access === 'private';
    });
  return [tags['horse:conditional'], tags['access:conditional']].find(canForbid) ?? null;
}
