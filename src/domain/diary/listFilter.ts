import {z} from 'zod';
import {type Booking, booking, bookingStatus, payment} from '../model/booking';
import {id, localDate} from '../model/fields';
import {plainWords} from '../text';
import {
  addDays,
  addMonths,
  type DateRange,
  isWithin,
  type LocalDate,
  monthAround,
  weekAround,
} from '../time';

/** Every date that a booking can have. */
export const ALL_DATES: DateRange = {from: '2000-01-01', to: '2099-12-31'};

export const periodsAround = (today: LocalDate) =>
  [
    {name: 'upcoming', ...ALL_DATES, from: today},
    {name: 'past', ...ALL_DATES, to: addDays(today, -1)},
    {name: 'week', ...weekAround(today)},
    {name: 'month', ...monthAround(today)},
    {name: 'lastMonth', ...monthAround(addMonths(today, -1))},
    {name: 'all', ...ALL_DATES},
  ] as const;

/** Stands in a filter for a way of paying that was not recorded. */
export const NO_PAYMENT = 'none';

const lenient = <Schema extends z.ZodType>(schema: Schema) =>
  schema.optional().catch(undefined);

const parameters = z.object({
  from: lenient(localDate),
  to: lenient(localDate),
  staffId: lenient(id),
  serviceId: lenient(id),
  source: lenient(booking.shape.source),
  payment: lenient(payment.or(z.literal(NO_PAYMENT))),
  statuses: z
    .string()
    .catch('')
    .transform(text =>
      bookingStatus.options.filter(each => text.split(',').includes(each)),
    ),
});

/**
 * Reads an address's parameters, and drops those that make no sense. Without
 * dates the list starts today, while a search looks through all of them.
 */
export function filterOf(given: unknown, today: LocalDate, isSearch: boolean) {
  const {from, to, ...rest} = parameters.parse(given ?? {});
  const first = from ?? (to || isSearch ? ALL_DATES.from : today);
  const last = to ?? ALL_DATES.to;
  return first <= last
    ? {...rest, from: first, to: last}
    : {...rest, from: last, to: first};
}

export type ListFilter = ReturnType<typeof filterOf>;

export const passes = (booking: Booking, filter: ListFilter) =>
  isWithin(booking.date, filter) &&
  (filter.statuses.length === 0 || filter.statuses.includes(booking.status)) &&
  (['staffId', 'source', 'payment'] as const).every(
    field => !filter[field] || filter[field] === (booking[field] ?? NO_PAYMENT),
  ) &&
  (!filter.serviceId ||
    booking.services.some(line => line.serviceId === filter.serviceId));

/** Finds a guest by her card where the device has it, else by the booking. */
export function guestMatcher(
  query: string,
  foundIds: ReadonlySet<string>,
  cards: ReadonlyMap<string, unknown>,
) {
  const typed = plainWords(query);
  return ({clientId, clientName, walkInName}: Booking) => {
    if (typed.length === 0) return true;
    if (clientId && cards.has(clientId)) return foundIds.has(clientId);
    const words = plainWords(clientName ?? walkInName ?? '');
    return typed.every(start => words.some(word => word.startsWith(start)));
  };
}
