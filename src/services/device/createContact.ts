import type {DeviceServices} from './types';

export function createContact(
  openUrl: (url: string) => Promise<void>,
): DeviceServices['contact'] {
  return {
    call: phone => openUrl(`tel:${phone}`),
    // Android looks for the body after "?" and iOS after "&".
    text: (phone, body) =>
      openUrl(
        `sms:${phone}${body ? `?&body=${encodeURIComponent(body)}` : ''}`,
      ),
    mail: address =>
      openUrl(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`),
    openUrl,
  };
}
