export type DeviceErrorCode =
  | 'camera_denied'
  | 'camera_unavailable'
  | 'photo_unreadable'
  | 'file_too_large'
  | 'file_unreadable'
  | 'no_app_for_link';

export class DeviceError extends Error {
  override readonly name = 'DeviceError';
  readonly code: DeviceErrorCode;

  constructor(code: DeviceErrorCode, cause?: unknown) {
    super(code, {cause});
    this.code = code;
  }
}
