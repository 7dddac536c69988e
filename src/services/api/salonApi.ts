import {operation} from './request';

export const salonApi = {
  create: operation('salon.create'),
  checkSlug: operation('salon.checkSlug'),
  update: operation('salon.update'),
  setHours: operation('salon.setHours'),
  setSlug: operation('salon.setSlug'),
  markSetup: operation('salon.markSetup'),
};
