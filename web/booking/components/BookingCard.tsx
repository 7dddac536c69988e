/** @jsxImportSource preact */
import type {BookingStatus} from '../../../src/domain/model/booking';
import type {LinkedBooking} from '../boot';
import {usePage} from '../hooks/usePage';
import {paths} from '../paths';
import {Icon} from './Icon';
import {StepTitle} from './StepTitle';
import {BookingTicket} from './Ticket';
import {type Look, Verdict} from './Verdict';

const GOOD: Look = {icon: 'check', tone: 'accent'};
const VOID: Look = {icon: 'cross', tone: 'neutral'};

const LOOKS: Partial<Record<BookingStatus, Look>> = {
  pending: {icon: 'clock', tone: 'warning'},
  no_show: VOID,
  cancelled: VOID,
  declined: VOID,
};

export const isAhead = (
  status: BookingStatus,
): status is 'pending' | 'confirmed' =>
  status === 'pending' || status === 'confirmed';

export function BookingCard({link, booking}: LinkedBooking) {
  const {base, texts} = usePage();
  const {status} = booking;
  const look = LOOKS[status] ?? GOOD;
  return (
    <>
      <div class="later">
        <Verdict {...look}>
          <StepTitle>{texts.booking.titles[status]}</StepTitle>
          {isAhead(status) && <p>{texts.booking[status]}</p>}
        </Verdict>
      </div>
      <BookingTicket booking={booking} isVoid={look === VOID} />
      {isAhead(status) && (
        <a class="button" href={base + paths.calendar(link)}>
          <Icon name="calendar" />
          {texts.booking.calendar}
        </a>
      )}
    </>
  );
}
