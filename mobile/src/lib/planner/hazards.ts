import { formatShortDistance, type Hazard, type HazardType, type Units } from '@hoofway/core';

interface HazardWording {
  name: string;
  /** `[singular, plural]` of a hazard that is counted, or the text after a stretch's length. */
  summary: [string, string] | string;
}

/** Most serious first. */
const HAZARD_WORDINGS: Record<HazardType, HazardWording> = {
  mainRoad: { name: 'Along a main road', summary: 'on main roads' },
  mainRoadCrossing: { name: 'Main road crossing', summary: ['road crossing', 'road crossings'] },
  levelCrossing: { name: 'Level crossing', summary: ['level crossing', 'level crossings'] },
  ford: { name: 'Ford', summary: ['ford', 'fords'] },
  dismount: { name: 'Dismount and lead', summary: 'to lead on foot' },
  gate: { name: 'Gate', summary: ['gate', 'gates'] },
  restrictedAccess: { name: 'Restricted access', summary: 'restricted access' },
  conditionalAccess: { name: 'Closed at times', summary: 'closed at times' },
  unconfirmedAccess: { name: 'Access not confirmed', summary: 'access not confirmed' },
};

const HAZARD_TYPES = Object.keys(HAZARD_WORDINGS) as HazardType[];

export function getHazardName(type: HazardType): string {
  return HAZARD_WORDINGS[type].name;
}

/** One phrase per type, most serious first: "350 m on main roads", "2 gates". */
export function summarizeHazards(
  hazards: readonly Hazard[],
  units: Units,
): { type: HazardType; text: string }[] {
  return HAZARD_TYPES.flatMap((type) => {
    const matches = hazards.filter((hazard) => hazard.type === type);
    if (matches.length === 0) return [];
    const { summary } = HAZARD_WORDINGS[type];
    if (typeof summary !== 'string') {
      return { type, text: `${matches.length} ${summary[matches.length === 1 ? 0 : 1]}` };
    }
    const totalM = matches.reduce((sumM, { lengthM = 0 }) => sumM + lengthM, 0);
    return { type, text: `${formatShortDistance(totalM, units)} ${summary}` };
  });
}

export function pickSeriousHazards(hazards: readonly Hazard[], maxCount: number): Hazard[] {
  return [...hazards]
    .sort((first, second) => HAZARD_TYPES.indexOf(first.type) - HAZARD_TYPES.indexOf(second.type))
    .slice(0, maxCount);
}
