import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createContact} from '../../../src/services/device/createContact';
import type {DeviceServices} from '../../../src/services/device/types';
import {files} from './files';
import {network} from './network';
import {notifications} from './notifications';
import {photos} from './photos';
import {clipboard, share} from './share';

function openUrl(url: string) {
  // A call, text or mail goes to another program and would leave a blank tab.
  window.open(url, url.startsWith('http') ? '_blank' : '_self', 'noopener');
  return Promise.resolve();
}

function holdScrolling() {
  const prevent = (event: TouchEvent) => event.preventDefault();
  document.addEventListener('touchmove', prevent, {passive: false});
  return () => document.removeEventListener('touchmove', prevent);
}

export function createBrowserDevice(): DeviceServices {
  return {
    network,
    // A named storage is IndexedDB. The default is localStorage, with its 5 MB.
    storage: createAsyncStorage('account'),
    photos,
    files,
    share,
    clipboard,
    contact: createContact(openUrl),
    notifications,
    holdScrolling,
    splash: {hide: () => document.getElementById('splash')?.remove()},
  };
}
