import {DeviceError} from './DeviceError';

export function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () =>
      reject(new DeviceError('file_unreadable', reader.error));
    reader.readAsDataURL(blob);
  });
}
