import {maxBy} from 'es-toolkit';
import {z} from 'zod';
import type {Booking} from '../model/booking';
import {bookingOperations} from '../operations/bookings';

const {shape} = bookingOperations['booking.update'].input;

/** What is settled when a guest leaves. */
export const wrapUp = z
  .object({
    adjustments: shape.adjustments,
    payment: shape.payment,
    formula: shape.formula,
  })
  .required();

export const wrapUpOf = ({services, payment, formula}: Booking) => ({
  adjustments: services.map(({serviceId, priceHuf}) => ({serviceId, priceHuf})),
  payment,
  formula,
});

/** The guest's latest earlier visit that has a formula. */
export const lastWithFormula = (
  bookings: readonly Booking[],
  {clientId, start}: Booking,
) =>
  maxBy(
    bookings.filter(
      other =>
        clientId &&
        other.clientId === clientId &&
        other.start < start &&
        other.formula,
    ),
    other => Date.parse(other.start),
  );
