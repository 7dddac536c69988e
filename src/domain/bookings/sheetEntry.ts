import type {Booking} from '../model/booking';
import {type Hold, holdOf} from '../schedule/occupancy';

/** All that free times and the overview need to know of a booking. */
export type SheetEntry = Hold &
  Pick<Booking, 'status' | 'source' | 'payment'> & {
    lines: {serviceId: string; priceHuf: number}[];
  };

export const sheetEntryOf = (booking: Booking): SheetEntry => ({
  ...holdOf(booking),
  status: booking.status,
  source: booking.source,
  payment: booking.payment,
  lines: booking.services.map(({serviceId, priceHuf}) => ({
    serviceId,
    priceHuf,
  })),
});
