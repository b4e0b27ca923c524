/** A fault that the operator can correct. `message` is one line, ready to print. */
export class StartupError extends Error {
  override name = 'StartupError';
}

export function createDatabaseStartupError(databaseUrl: string, cause: unknown): StartupError {
  const { host, pathname } = new URL(databaseUrl);
  // A host with several addresses fails with an AggregateError, whose message is empty.
  const { message, code } = cause as NodeJS.ErrnoException;
  return new StartupError(
    `Cannot use the PostgreSQL database at DATABASE_URL (${host}${pathname}): ${message || code}.`,
    { cause },
  );
}
