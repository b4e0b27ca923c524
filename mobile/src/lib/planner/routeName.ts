import { MAX_ROUTE_NAME_LENGTH } from '../../store/routesSlice';

/** Trims the name and collapses the line breaks and runs of spaces that pasted text can hold. */
export function normalizeRouteName(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function validateRouteName(text: string): string | undefined {
  const { length } = normalizeRouteName(text);
  if (length === 0) return 'Give the route a name.';
  if (length > MAX_ROUTE_NAME_LENGTH) return `Use at most ${MAX_ROUTE_NAME_LENGTH} characters.`;
  return undefined;
}
