import {omit, pick} from 'es-toolkit';

import {edited} from '../../../../src/domain/bookings/edit';
import {adjusted, linesFor} from '../../../../src/domain/bookings/lines';
import {addDays, daysBetween} from '../../../../src/domain/time';
import type {DiaryHandler} from '../../gate/calls';
import {visibleClient} from '../visible';
import {changeBookings} from './change';
import {choicesOf} from './choices';

export const updateBooking: DiaryHandler<'booking.update'> = changeBookings(
  async (input, first, transaction) => {
    const {member: caller, read} = transaction;
    const {staffId, clientId, serviceIds} = input;
    const choose = choicesOf(caller, transaction);
    // A former colleague's bookings can be corrected, though she gets no more.
    if (staffId && staffId !== first.staffId) await choose.column(staffId);
    const services =
      serviceIds && (await choose.services(serviceIds, first.services));
    if (clientId) await visibleClient(caller, transaction, clientId);

    const shiftDays = daysBetween(first.date, input.date ?? first.date);
    const fields = pick(input, [
      'clientId',
      'walkInName',
      'staffId',
      'time',
      'note',
      'notify',
      'formula',
      'payment',
    ]);
    const seriesFields = omit(fields, ['formula', 'payment']);

    return async (booking, act) => {
      const member = await read.member(staffId ?? booking.staffId);
      const lines = services
        ? linesFor(services, member, booking.services)
        : booking.services;
      return edited(
        booking,
        {
          ...(booking === first ? fields : seriesFields),
          date: addDays(booking.date, shiftDays),
          services: adjusted(lines, input.adjustments),
        },
        act,
      );
    };
  },
);
