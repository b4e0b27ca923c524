export type GpxErrorCode =
  | 'too_large'
  | 'unreadable'
  | 'empty_file'
  | 'not_gpx'
  | 'unsupported_encoding'
  | 'truncated'
  | 'invalid_coordinate'
  | 'waypoints_only'
  | 'no_points'
  | 'too_short';

/** `message` names the cause in the rider's words and is shown as it is. */
export class GpxError extends Error {
  override readonly name = 'GpxError';
  readonly code: GpxErrorCode;

  constructor(code: GpxErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
