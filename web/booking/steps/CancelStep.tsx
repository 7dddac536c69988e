/** @jsxImportSource preact */
import type {GuestBooking} from '../../../src/domain/guest/guestBooking';
import {FailureNotice} from '../components/FailureNotice';
import {StepHeader} from '../components/StepHeader';
import {BookingTicket} from '../components/Ticket';
import {usePage} from '../hooks/usePage';
import type {Steps} from '../hooks/useSteps';

type Props = {steps: Steps; booking: GuestBooking; onConfirm: () => void};

export function CancelStep({steps, booking, onConfirm}: Props) {
  const {texts} = usePage();
  const keep = () => steps.backTo('start');
  return (
    <div class="stack">
      <StepHeader title={texts.cancel.title} onBack={keep} />
      <BookingTicket booking={booking} />
      <p>{texts.cancel.hint}</p>
      <FailureNotice failure={steps.failure} />
      <div class="pair">
        <button class="button soft neutral" onClick={keep}>
          {texts.cancel.keep}
        </button>
        <button
          class="button danger"
          aria-busy={steps.busy}
          onClick={onConfirm}>
          {texts.booking.cancel}
        </button>
      </div>
    </div>
  );
}
