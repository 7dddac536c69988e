import {operation} from './request';

export const overviewApi = {get: operation('overview.get')};
