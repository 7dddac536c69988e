import {operation} from './request';

// New reminder times are applied to every coming booking before it answers.
const UPDATE_TIMEOUT_MS = 60_000;

export const settingsApi = {
  update: operation('settings.update', UPDATE_TIMEOUT_MS),
};
