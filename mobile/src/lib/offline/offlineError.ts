export type OfflineErrorCode =
  | 'outsideCoverage'
  | 'serverUnreachable'
  /** The server's graph format differs from the one that this app version reads. */
  | 'incompatibleFormat'
  | 'storageFailed';

export class OfflineError extends Error {
  readonly code: OfflineErrorCode;

  constructor(code: OfflineErrorCode, cause?: unknown) {
    super(`Offline map operation failed with code ${code}.`, { cause });
    this.code = code;
  }
}

/** The client wraps every network failure, so any other error comes from the file system. */
export function getOfflineErrorCode(error: unknown): OfflineErrorCode {
  return error instanceof OfflineError ? error.code : 'storageFailed';
}
