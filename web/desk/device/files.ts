import {refuse} from '../../../src/domain/refusal';
import {readBase64} from '../../../src/services/device/readBase64';
import type {DeviceServices} from '../../../src/services/device/types';
import {chooseFile} from './chooseFile';

export const files: DeviceServices['files'] = {
  async pick(maxBytes) {
    const file = await chooseFile();
    if (!file) return null;
    if (file.size > maxBytes) refuse('file_too_large');

    const base64 = await readBase64(file);
    return {fileName: file.name, size: file.size, base64};
  },

  save({fileName, mimeType, base64}) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};base64,${base64}`;
    link.download = fileName;
    link.click();
    return Promise.resolve('saved');
  },
};
