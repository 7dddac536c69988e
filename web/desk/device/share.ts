import type {DeviceServices} from '../../../src/services/device/types';

export const clipboard: DeviceServices['clipboard'] = {
  copy: text => navigator.clipboard.writeText(text),
};

export const share: DeviceServices['share'] = async text => {
  if (!('share' in navigator)) {
    await clipboard.copy(text);
    return 'copied';
  }
  try {
    await navigator.share({text});
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') {
      return 'cancelled';
    }
    throw error;
  }
};
