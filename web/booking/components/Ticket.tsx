/** @jsxImportSource preact */
import {toMinute} from '../../../src/domain/daysAndMinutes';
import {formatSpan, formatTime} from '../../../src/domain/formatFigures';
import type {Slot} from '../../../src/domain/guest/freeTimes';
import type {GuestBooking} from '../../../src/domain/guest/guestBooking';
import type {Quote} from '../../../src/domain/guest/quote';
import {dateText, leafOf} from '../dates';
import {usePage} from '../hooks/usePage';
import type {Visit} from '../hooks/useVisit';
import {priceText} from '../wording';

type Props = {
  slot: Slot;
  quote: Quote;
  serviceNames: string[];
  staffName?: string;
  isVoid?: boolean;
};

function Ticket({slot, quote, serviceNames, staffName, isVoid}: Props) {
  const {texts} = usePage();
  const {month, day} = leafOf(slot.date);
  const from = toMinute(slot.time);
  const [least, most] = quote.durationMin;
  return (
    <div class={isVoid ? 'ticket neutral' : 'ticket'}>
      <div>
        <span class="leaf" aria-hidden="true">
          {month} <b>{day}</b>
        </span>
        <p>
          <time>
            {least < most
              ? formatTime(from)
              : formatSpan({from, to: from + most})}
          </time>{' '}
          {dateText(slot.date)}
        </p>
      </div>
      <div>
        <p>
          <b>{serviceNames.join(', ')}</b>{' '}
          <small>{`${texts.time.member}: ${staffName ?? texts.time.anyone}`}</small>
        </p>
        <strong>{priceText(texts, quote)}</strong>
      </div>
    </div>
  );
}

export function VisitTicket({visit, slot}: {visit: Visit; slot: Slot}) {
  const {quote, services, staffName} = visit;
  if (!quote) return null;
  return (
    <Ticket
      slot={slot}
      quote={quote}
      serviceNames={services.map(({name}) => name)}
      staffName={staffName}
    />
  );
}

type BookingProps = {booking: GuestBooking; isVoid?: boolean};

export function BookingTicket({booking, isVoid}: BookingProps) {
  const {totalPriceHuf, totalDurationMin, priceFrom} = booking;
  return (
    <Ticket
      slot={booking}
      quote={{
        priceHuf: [totalPriceHuf, totalPriceHuf],
        durationMin: [totalDurationMin, totalDurationMin],
        priceFrom,
      }}
      serviceNames={booking.serviceNames}
      staffName={booking.staffName}
      isVoid={isVoid}
    />
  );
}
