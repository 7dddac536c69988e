/** @jsxImportSource preact */
import type {GuestBooking} from '../../../src/domain/guest/guestBooking';
import {FailureNotice} from '../components/FailureNotice';
import {StepHeader} from '../components/StepHeader';
import {BookingTicket} from '../components/Ticket';
import {usePage} from '../hooks/usePage';
import type {Steps} from '../hooks/useSteps';
import {fillTime} from '../wording';

type Props = {steps: Steps; booking: GuestBooking; onConfirm: () => void};

export function ConfirmMoveStep({steps, booking, onConfirm}: Props) {
  const {salon, texts} = usePage();
  const {date, time} = steps.choice;
  return (
    <div class="stack">
      <StepHeader
        title={texts.move.confirmTitle}
        onBack={() => steps.backTo('time')}
      />
      <BookingTicket booking={{...booking, date, time}} />
      <small>{fillTime(texts.move.current, booking.date, booking.time)}</small>
      {!salon.autoConfirm && <p>{texts.move.manual}</p>}
      <FailureNotice failure={steps.failure} />
      <button class="button" aria-busy={steps.busy} onClick={onConfirm}>
        {texts.booking.move}
      </button>
    </div>
  );
}
