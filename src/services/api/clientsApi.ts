import {operation} from './request';

export const clientsApi = {
  create: operation('client.create'),
};
