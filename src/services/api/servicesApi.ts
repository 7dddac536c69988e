import {operation} from './request';

export const servicesApi = {
  create: operation('service.create'),
  createMany: operation('service.createMany'),
  update: operation('service.update'),
  setArchived: operation('service.setArchived'),
  reorder: operation('service.reorder'),
};
