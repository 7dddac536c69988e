import type {DeviceServices} from '../../../src/services/device/types';

export const network: DeviceServices['network'] = {
  onChange(listener) {
    const subscription = new AbortController();
    const options = {signal: subscription.signal};
    const notify = () => listener();
    const notifyIfInFront = () => {
      if (!document.hidden) listener();
    };

    window.addEventListener('online', notify, options);
    window.addEventListener('offline', notify, options);
    document.addEventListener('visibilitychange', notifyIfInFront, options);
    return () => subscription.abort();
  },
};
