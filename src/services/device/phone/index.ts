import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {AccessibilityInfo, Linking} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Share from 'react-native-share';
import {refuse} from '../../../domain/refusal';
import {createContact} from '../createContact';
import type {DeviceServices} from '../types';
import {files} from './files';
import {createNetwork} from './network';
import {notifications} from './notifications';
import {photos} from './photos';

async function openUrl(url: string) {
  try {
    await Linking.openURL(url);
  } catch (error) {
    refuse('no_app_for_link', {cause: error});
  }
}

export function createPhoneDevice(): DeviceServices {
  return {
    network: createNetwork(),
    // iOS keeps only the default storage out of iCloud backups.
    storage: AsyncStorage,
    photos,
    files,
    async share(text) {
      const {success} = await Share.open({message: text, failOnCancel: false});
      return success ? 'shared' : 'cancelled';
    },
    clipboard: {
      copy(text) {
        Clipboard.setString(text);
        return Promise.resolve();
      },
    },
    contact: createContact(openUrl),
    notifications,
    timeToAct: ms => AccessibilityInfo.getRecommendedTimeoutMillis(ms),
    splash: {hide: () => void BootSplash.hide({fade: true})},
  };
}
