interface HttpErrorOptions {
  retryAfterSec?: number;
  /** Fields that the response carries beside `error`. */
  body?: object;
}

/** An expected failure. The error handler sends `code` and `message` to the client. */
export class HttpError extends Error {
  override name = 'HttpError';

  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly options: HttpErrorOptions = {},
  ) {
    super(message);
  }
}
