import { getAccess, getAccessCondition, getStrictestAccess, type Access } from './access';
import { getCategory, hasUnpavedSurface, type WayCategory } from './categories';
import { getCostFactor, getCrossingCost } from './cost';
import { hasValue, isFord, type Tags } from './tags';

/** Everything that routing needs from a way's tags, except its name. */
export interface WayClass {
  category: WayCategory;
  /** Access in the open directions; `forbidden` only if neither is open. */
  access: Access;
  isOpenForward: boolean;
  isOpenBackward: boolean;
  /** Text of a conditional access tag that can forbid riding. */
  condition: string | null;
  isUnpaved: boolean;
  isFord: boolean;
  isRoundabout: boolean;
  costFactor: number;
  crossingCost: number;
}

/**
 * Classifies a way for a rider in `country` (ISO 3166-1 alpha-2). Returns null if `tags` describe
 * no way on the ground.
 */
export function classifyWay(tags: Tags, country: string): WayClass | null {
  const category = getCategory(tags);
  if (!category) return null;
  const forward = getAccess(tags, category, country, 'forward');
  const backward = getAccess(tags, category, country, 'backward');
  const openLevels = [forward, backward].filter((level) => level !== 'forbidden');
  const access = getStrictestAccess(openLevels) ?? 'forbidden';
  const condition = getAccessCondition(tags);
  const isUnpaved = hasUnpavedSurface(tags);
  return {
    category,
    access,
    condition,
    isUnpaved,
    isOpenForward: forward !== 'forbidden',
    isOpenBackward: backward !== 'forbidden',
    isFord: isFord(tags),
    isRoundabout: hasValue(tags.junction, ['roundabout', 'circular']),
    costFactor: getCostFactor(tags, { category, access, isUnpaved, condition }),
    crossingCost: getCrossingCost(tags, category),
  };
}
