/** A copy of `items` with `newItem` at its position by ISO time, replacing one with the same id. */
export function insertNewestFirst<Item extends { id: string }>(
  items: readonly Item[],
  newItem: Item,
  getTime: (item: Item) => string,
): Item[] {
  const others = items.filter(({ id }) => id !== newItem.id);
  const newerCount = others.filter((item) => getTime(item) > getTime(newItem)).length;
  return [...others.slice(0, newerCount), newItem, ...others.slice(newerCount)];
}
