import {startTransition, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isFarOff, likelySteps, type Step} from '../../domain/diary/steps';
import type {Booking} from '../../domain/model/booking';
import {useBookingStatus} from '../../hooks/booking/useBookingStatus';
import {useNow} from '../../hooks/useNow';
import {Button} from '../common/Button';
import {CancelSheet} from './CancelSheet';
import {statusLook} from './statusLook';

type Props = {
  booking: Booking;
  /** In a card the buttons are lower, and take its tone. */
  inCard?: boolean;
  onFinished?: (bookingId: string) => void;
};

/** The likely next steps, for a `Row`. The likeliest is under the thumb. */
export function StepButtons({booking, inCard = false, onFinished}: Props) {
  const {t} = useTranslation('booking');
  const {setStatus} = useBookingStatus();
  const [isDeclining, setDeclining] = useState(false);
  const now = useNow().instant;
  const steps = likelySteps(booking, now);
  const isCalm = inCard && isFarOff(booking, now);
  const tone =
    inCard && booking.status !== 'pending'
      ? statusLook(booking.status).tone
      : 'accent';

  function take(step: Step) {
    if (step === 'declined') setDeclining(true);
    else setStatus(booking, step);
    if (step === 'done') startTransition(() => onFinished?.(booking.id));
  }

  return (
    <>
      {steps.map((step, index) => {
        const isMain = index === steps.length - 1;
        return (
          <Button
            key={step}
            label={t(`step.${step}`)}
            variant={isMain && !isCalm ? 'primary' : 'secondary'}
            tone={statusLook(step).tone === 'danger' ? 'danger' : tone}
            compact={inCard || steps.length > 2}
            grow
            onPress={() => take(step)}
          />
        );
      })}
      {isDeclining && (
        <CancelSheet
          booking={booking}
          status="declined"
          onClose={() => setDeclining(false)}
        />
      )}
    </>
  );
}
