import {operation} from './request';

export const settingsApi = {update: operation('settings.update')};
