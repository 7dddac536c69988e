/** @jsxImportSource preact */
import {useState} from 'preact/hooks';
import {ask, toFailure} from './api';
import type {LinkedBooking} from './boot';
import {usePage} from './hooks/usePage';
import type {Steps} from './hooks/useSteps';
import {CancelStep} from './steps/CancelStep';
import {ConfirmMoveStep} from './steps/ConfirmMoveStep';
import {ManageStep} from './steps/ManageStep';
import {NewTimeStep} from './steps/NewTimeStep';

type Props = {steps: Steps; linked: LinkedBooking};

export function ManageFlow({steps, linked}: Props) {
  const {base} = usePage();
  const [booking, setBooking] = useState(linked.booking);
  const [isMoved, setIsMoved] = useState(false);
  const {link} = linked;
  const {step, date, time} = steps.choice;

  const save = (op: 'booking.move' | 'booking.cancel') =>
    steps.attempt(async () => {
      const isMove = op === 'booking.move';
      try {
        setBooking(await ask(base, op, isMove ? {link, date, time} : {link}));
        setIsMoved(isMove);
        steps.go('start', {date: '', time: ''});
      } catch (error) {
        const isGone = toFailure(error).code === 'slot_taken';
        if (isGone) steps.go('time', {time: ''});
        throw error;
      }
    });

  const shown = {steps, link, booking};
  if (step === 'cancel' && booking.changeableUntil) {
    return <CancelStep {...shown} onConfirm={() => save('booking.cancel')} />;
  }
  if (step === 'move' && booking.movable && date && time) {
    return (
      <ConfirmMoveStep {...shown} onConfirm={() => save('booking.move')} />
    );
  }
  if (step === 'time' && booking.movable) return <NewTimeStep {...shown} />;
  return <ManageStep {...shown} isMoved={isMoved} />;
}
