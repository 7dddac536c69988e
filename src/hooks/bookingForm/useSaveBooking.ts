import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type BookingDraft, updateFor} from '../../domain/bookings/draft';
import {isOpen} from '../../domain/bookings/status';
import {formatStart} from '../../domain/diary/describe';
import type {Booking} from '../../domain/model/booking';
import type {InputOf} from '../../domain/operations';
import {isRefusal, type RefusalCode} from '../../domain/refusal';
import {bookingActions} from '../../store/bookingActions';
import {showToast} from '../../utils/toast';
import {type ClashChoice, withClashWarning} from '../booking/clashWarning';

export type SeriesScope = 'one' | 'following';
type ScopeQuestion = {answer: (scope: SeriesScope | null) => void};

/** Saves a form's booking with all it must ask on the way. True once saved. */
export function useSaveBooking() {
  const {t} = useTranslation('bookingForm');
  const [scopeQuestion, setScopeQuestion] = useState<ScopeQuestion>();
  /** A refusal that saving again cannot get past. */
  const [obstacle, setObstacle] = useState<RefusalCode>();

  const askScope = () =>
    new Promise<SeriesScope | null>(answer =>
      setScopeQuestion({answer}),
    ).finally(() => setScopeQuestion(undefined));

  function announce([first, ...rest]: Booking[]) {
    if (!first) return;
    showToast({
      text:
        rest.length > 0
          ? t('saved.many', {number: rest.length + 1})
          : t('saved.one', {start: formatStart(first)}),
    });
  }

  async function save(
    write: (choice: ClashChoice) => Promise<{bookings: Booking[]}>,
  ) {
    try {
      const result = await withClashWarning(write);
      if (result) announce(result.bookings);
      return result !== null;
    } catch (error) {
      if (!isRefusal(error, 'conflict', 'already_saved')) throw error;
      setObstacle(error.code);
      return false;
    }
  }

  async function update(opened: Booking, draft: BookingDraft, quiet: boolean) {
    const scope =
      opened.seriesId && isOpen(opened.status) ? await askScope() : 'one';
    if (!scope) return false;
    const input = {
      ...updateFor(opened, draft),
      following: scope === 'following',
      quiet,
    };
    return save(choice => bookingActions.update({...input, ...choice}));
  }

  return {
    create: (input: InputOf<'booking.create'>) =>
      save(choice => bookingActions.create({...input, ...choice})),
    update,
    scopeQuestion,
    obstacle,
    clearObstacle: () => setObstacle(undefined),
  };
}
