import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  RESULTS,
  checkNotifications,
  openSettings,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import type {DeviceServices, NotificationPermission} from '../types';

// Apart from the account's data, as the permission outlasts a sign-out.
const storage = createAsyncStorage('device');
const ASKED_KEY = 'askedForNotifications';

async function toPermission(
  status: PermissionStatus,
): Promise<NotificationPermission> {
  if (status === RESULTS.GRANTED || status === RESULTS.LIMITED) {
    return 'granted';
  }
  // Android answers DENIED both before the question and after a refusal.
  const canAsk =
    status === RESULTS.DENIED && !(await storage.getItem(ASKED_KEY));
  return canAsk ? 'undecided' : 'denied';
}

export const notifications: DeviceServices['notifications'] = {
  async status() {
    const {status} = await checkNotifications();
    return toPermission(status);
  },
  async request() {
    const {status} = await requestNotifications(['alert', 'badge', 'sound']);
    await storage.setItem(ASKED_KEY, 'yes');
    return toPermission(status);
  },
  openSettings: () => openSettings('notifications'),
};
