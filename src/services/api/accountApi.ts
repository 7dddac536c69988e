import {operation} from './request';

const DELETING_TIMEOUT_MS = 40_000;

export const accountApi = {
  leave: operation('account.leave'),
  delete: operation('account.delete', DELETING_TIMEOUT_MS),
};
