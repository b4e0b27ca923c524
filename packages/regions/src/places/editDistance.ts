/** True if at most one insertion, deletion, substitution or adjacent swap turns one into the other. */
export function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  const areTailsEqual = (firstSkip: number, secondSkip: number) =>
    first.slice(index + firstSkip) === second.slice(index + secondSkip);
  const isSwap = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    areTailsEqual(1, 1) ||
    areTailsEqual(1, 0) ||
    areTailsEqual(0, 1) ||
    (isSwap && areTailsEqual(2, 2))
  );
}

/** Every string that differs from `text` by swapping two adjacent characters. */
export function getTranspositions(text: string): string[] {
  return Array.from(
    { length: text.length - 1 },
    (_, index) => text.slice(0, index) + text[index + 1] + text[index] + text.slice(index + 2),
  );
}

/** Every string one edit away from the prefix `text`, using a to z and appending nothing. */
export function getSingleEdits(text: string): Set<string> {
  const edits = new Set(getTranspositions(text));
  for (let index = 0; index < text.length; index++) {
    const head = text.slice(0, index);
    edits.add(head + text.slice(index + 1));
    for (const letter of 'abcdefghijklmnopqrstuvwxyz') {
      edits.add(head + letter + text.slice(index)).add(head + letter + text.slice(index + 1));
    }
  }
  return edits;
}
