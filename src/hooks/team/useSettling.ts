import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../domain/model/booking';
import {isRefusal} from '../../domain/refusal';
import {calledOffStatus, type Remedy} from '../../domain/schedule/remedies';
import {errorText} from '../../i18n/errorText';
import {bookingActions} from '../../store/bookingActions';
import {askToConfirm} from '../../utils/confirm';
import {showFailure, showToast, undoAction} from '../../utils/toast';

export type Way = 'handOver' | 'move' | 'cancel';
/** One booking is cancelled in a sheet of its own, which asks why. */
export type Settle = (way: Exclude<Way, 'cancel'>, remedy: Remedy) => void;

export const WAY_ICONS = {
  handOver: 'account-arrow-right-outline',
  move: 'calendar-arrow-right',
  cancel: 'calendar-remove-outline',
} as const;

export const canGo = (way: Way, {colleague, newTime}: Remedy) =>
  ({handOver: !!colleague, move: !!newTime, cancel: true})[way];

const putBack = ({staffId, date, time}: Booking, {id, updatedAt}: Booking) =>
  bookingActions.update({id, updatedAt, staffId, date, time, override: true});

export function useSettling() {
  const {t} = useTranslation('rota', {keyPrefix: 'affected'});
  const [progress, setProgress] = useState<{done: number; total: number}>();

  function send(way: Way, {booking, colleague, newTime}: Remedy) {
    const seen = {id: booking.id, updatedAt: booking.updatedAt};
    switch (way) {
      case 'handOver':
        return bookingActions.update({...seen, staffId: colleague?.id});
      case 'move':
        return bookingActions.update({...seen, ...newTime});
      case 'cancel':
        return bookingActions.setStatus({
          ...seen,
          status: calledOffStatus(booking),
          reason: t('cancelReason'),
        });
    }
  }

  /** One after another, since they would all queue for the same month sheet. */
  async function sendInTurn(way: Way, remedies: readonly Remedy[]) {
    const saved: Booking[] = [];
    let failure: unknown;
    for (const remedy of remedies) {
      setProgress({done: saved.length, total: remedies.length});
      try {
        saved.push(...(await send(way, remedy)).bookings);
      } catch (error) {
        failure = error;
        if (isRefusal(error, 'unreachable')) break;
      }
    }
    setProgress(undefined);
    return {saved, failure};
  }

  async function settleOne(...[way, remedy]: Parameters<Settle>) {
    const {saved, failure} = await sendInTurn(way, [remedy]);
    const [after] = saved;
    if (!after) {
      showFailure(failure);
      return;
    }

    showToast({
      text: t(`${way}.done`, {done: 1}),
      // A member who has left cannot be given the booking back.
      action:
        remedy.cause === 'no_member'
          ? undefined
          : undoAction(() => putBack(remedy.booking, after)),
    });
  }

  async function settleAll(way: Way, all: readonly Remedy[]) {
    const remedies = all.filter(remedy => canGo(way, remedy));
    const total = remedies.length;
    const agreed = await askToConfirm({
      title: t(`${way}.question`, {total}),
      message: t(`${way}.explanation`),
      confirmLabel: t(`${way}.action`),
      tone: way === 'cancel' ? 'danger' : 'accent',
      icon: WAY_ICONS[way],
    });
    if (!agreed) return;

    const {saved, failure} = await sendInTurn(way, remedies);
    const result = {done: saved.length, total, reason: errorText(failure)};
    showToast(
      failure
        ? {text: t('partly', result), tone: 'danger'}
        : {text: t(`${way}.done`, result)},
    );
  }

  return {settleOne, settleAll, progress};
}
