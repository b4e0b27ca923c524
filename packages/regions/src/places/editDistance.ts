/** True if at most one insertion, deletion, substitution or adjacent swap turns one into the other. */
export function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  if (first.length > second.length) return first.endsWith(second.slice(index));
  if (first.length < second.length) return second.endsWith(first.slice(index));
  const isSwap = first[index] === second[index + 1] && first[index + 1] === second[index];
  return first.endsWith(second.slice(index + (isSwap ? 2 : 1)));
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
