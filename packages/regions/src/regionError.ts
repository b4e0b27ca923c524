/** An expected failure whose message names the cause and the remedy, and needs no stack trace. */
export class RegionError extends Error {
  override readonly name = 'RegionError';
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
