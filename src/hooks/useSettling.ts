import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isRefusal} from '../domain/refusal';
import {calledOffStatus, type Remedy} from '../domain/schedule/remedies';
import {errorText} from '../i18n/errorText';
import {bookingActions} from '../store/bookingActions';
import {showToast} from '../utils/toast';
import {useConfirm} from './useConfirm';

export type Way = 'handOver' | 'move' | 'cancel';
export type Settle = (way: Way, remedy: Remedy) => void;

export const WAY_ICONS = {
  handOver: 'account-arrow-right-outline',
  move: 'calendar-arrow-right',
  cancel: 'calendar-remove-outline',
} as const;

export const canGo = (way: Way, {colleague, newTime}: Remedy) =>
  ({handOver: !!colleague, move: !!newTime, cancel: true})[way];

export function useSettling() {
  const {t} = useTranslation('rota', {keyPrefix: 'affected'});
  const confirm = useConfirm();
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
  async function settle(way: Way, remedies: readonly Remedy[]) {
    const total = remedies.length;
    let done = 0;
    let failure: unknown;
    for (const remedy of remedies) {
      setProgress({done, total});
      try {
        await send(way, remedy);
        done += 1;
      } catch (error) {
        failure = error;
        if (isRefusal(error, 'unreachable')) break;
      }
    }
    setProgress(undefined);

    if (done === total) {
      showToast({text: t(`${way}.done`, {done})});
      return;
    }
    const reason = errorText(failure);
    const text = done > 0 ? t('partly', {done, total, reason}) : reason;
    showToast({text, tone: 'danger'});
  }

  async function settleAll(way: Way, all: readonly Remedy[]) {
    const remedies = all.filter(remedy => canGo(way, remedy));
    const agreed = await confirm({
      title: t(`${way}.question`, {total: remedies.length}),
      message: t(`${way}.explanation`),
      confirmLabel: t(`${way}.action`),
      tone: way === 'cancel' ? 'danger' : 'accent',
      icon: WAY_ICONS[way],
    });
    if (agreed) await settle(way, remedies);
  }

  const settleOne: Settle = (way, remedy) => void settle(way, [remedy]);
  return {settleOne, settleAll, progress};
}
