import {servicesApi} from '../services/api/servicesApi';
import {keeping} from './keeping';

const kept = keeping('services');

export const serviceActions = {
  create: kept(servicesApi.create),
  createMany: kept(servicesApi.createMany),
  update: kept(servicesApi.update),
  setArchived: kept(servicesApi.setArchived),
  reorder: kept(servicesApi.reorder),
};
