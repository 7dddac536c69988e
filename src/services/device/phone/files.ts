import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import {refuse} from '../../../domain/refusal';
import {readBase64} from '../readBase64';
import type {DeviceServices} from '../types';

async function chooseDocument() {
  try {
    // No type filter: phones label vCard and CSV files in too many ways.
    const [document] = await pick();
    return document;
  } catch (error) {
    const isCancelled =
      isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
    if (isCancelled) return null;
    refuse('file_unreadable', {cause: error});
  }
}

async function openDocument(uri: string) {
  try {
    const response = await fetch(uri);
    return await response.blob();
  } catch (error) {
    refuse('file_unreadable', {cause: error});
  }
}

export const files: DeviceServices['files'] = {
  async pick(maxBytes) {
    const document = await chooseDocument();
    if (!document) return null;
    const {uri, name, size} = document;
    if (size && size > maxBytes) refuse('file_too_large');

    // Some cloud drives state no size until the file has been fetched.
    const blob = await openDocument(uri);
    if (blob.size > maxBytes) refuse('file_too_large');

    const base64 = await readBase64(blob);
    return {fileName: name ?? '', size: blob.size, base64};
  },

  async save({fileName, mimeType, base64}) {
    const {success} = await Share.open({
      // Only the plural options keep a file's name as it is on Android.
      urls: [`data:${mimeType};base64,${base64}`],
      // The name becomes part of a path, and may hold a client's name.
      filenames: [fileName.replace(/\//g, '-')],
      useInternalStorage: true,
      failOnCancel: false,
    });
    return success ? 'saved' : 'cancelled';
  },
};
