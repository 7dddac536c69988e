import type {DeviceServices} from '../../../src/services/device/types';

// Safari on iOS has notifications only for pages added to the home screen.
const isSupported = 'Notification' in window;

export const notifications: DeviceServices['notifications'] = {
  status() {
    const permission = isSupported ? Notification.permission : 'denied';
    return Promise.resolve(permission === 'default' ? 'undecided' : permission);
  },
  async request() {
    if (isSupported) await Notification.requestPermission();
    return notifications.status();
  },
};
