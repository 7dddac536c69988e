import Clipboard from '@react-native-clipboard/clipboard';
import {Linking} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Share from 'react-native-share';
import {createContact} from '../createContact';
import {DeviceError} from '../DeviceError';
import type {DeviceServices} from '../types';
import {files} from './files';
import {createNetwork} from './network';
import {notifications} from './notifications';
import {photos} from './photos';

async function openUrl(url: string) {
  try {
    await Linking.openURL(url);
  } catch (error) {
    throw new DeviceError('no_app_for_link', error);
  }
}

export function createPhoneDevice(): DeviceServices {
  return {
    network: createNetwork(),
    photos,
    files,
    async share(text) {
      const {success} = await Share.open({message: text, failOnCancel: false});
      return success ? 'shared' : 'cancelled';
    },
    clipboard: {copy: async text => Clipboard.setString(text)},
    contact: createContact(openUrl),
    notifications,
    splash: {hide: () => void BootSplash.hide({fade: true})},
  };
}
