import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type OptionsCommon,
} from 'react-native-image-picker';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';
import {
  PHOTO_LONG_SIDE,
  PHOTO_QUALITY,
} from '../../../domain/clients/photoLimits';
import {refuse, type RefusalCode} from '../../../domain/refusal';
import type {DeviceServices} from '../types';

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PHOTO_LONG_SIDE,
  maxHeight: PHOTO_LONG_SIDE,
  quality: PHOTO_QUALITY,
  includeBase64: true,
  // Turns HEIC, which the server cannot decode, into JPEG.
  assetRepresentationMode: 'compatible',
};

const FAILURES: Record<ErrorCode, RefusalCode> = {
  permission: 'camera_denied',
  camera_unavailable: 'camera_unavailable',
  others: 'photo_unreadable',
};

async function takePhoto() {
  // After a refusal iOS opens a black viewfinder and reports nothing. Android
  // hands over to the camera app, which needs no permission of ours.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.BLOCKED) refuse('camera_denied');
  }
  return launchCamera(OPTIONS);
}

export const photos: DeviceServices['photos'] = {
  async pick(source) {
    const {didCancel, assets, errorCode, errorMessage} =
      source === 'camera'
        ? await takePhoto()
        : await launchImageLibrary(OPTIONS);
    if (didCancel) return null;

    const base64 = assets?.[0]?.base64;
    if (base64) return {base64};
    refuse(FAILURES[errorCode ?? 'others'], {cause: errorMessage});
  },
};
