import {servicesApi} from '../services/api/servicesApi';
import {keeping} from './keeping';

export const serviceActions = {
  create: keeping(servicesApi.create),
  createMany: keeping(servicesApi.createMany),
  update: keeping(servicesApi.update),
  setArchived: keeping(servicesApi.setArchived),
  reorder: keeping(servicesApi.reorder),
};
