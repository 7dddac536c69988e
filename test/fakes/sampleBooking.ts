import {newBooking} from '../../src/domain/bookings/create';
import {at, TODAY} from './clock';

const HAIRCUT = {
  serviceId: 'cut',
  nameSnapshot: 'Hajvágás',
  durationMin: 45,
  priceHuf: 6000,
  gapStartMin: 0,
  gapMin: 0,
  cleanupMin: 0,
  position: 0,
};

/** Made with no server. Unless told otherwise: a haircut today at 10:00. */
export const sampleBooking = (fields = {}) => ({
  ...newBooking(
    {
      id: 'booking',
      salonId: 'salon',
      clientId: null,
      staffId: 'rita',
      date: TODAY,
      time: '10:00',
      services: [HAIRCUT],
      status: 'confirmed',
      source: 'staff',
      createdByRequest: '',
      ...fields,
    },
    {at: at(TODAY, '08:00'), by: {kind: 'guest'}},
  ),
  ...fields,
});
