import {groupBy, uniq} from 'es-toolkit';
import type {ClashPolicy} from '../../domain/bookings/placement';
import {formatDate, formatSpan} from '../../domain/format';
import {isRefusal, type Refusal} from '../../domain/refusal';
import {type Clash, clash} from '../../domain/schedule/clashes';
import {visitSpan} from '../../domain/schedule/footprint';
import {WHOLE_DAY} from '../../domain/schedule/hours';
import {contains} from '../../domain/schedule/spans';
import {i18n} from '../../i18n';
import {useSalonStore} from '../../store/salonStore';
import {askToConfirm, type Question} from '../../utils/confirm';

export type ClashChoice = Pick<ClashPolicy, 'override' | 'skipClashes'>;

const t = i18n.getFixedT(null, 'bookingForm', 'clash');

function describe({reason, bookingId, label, span = WHOLE_DAY}: Clash) {
  const other = bookingId && useSalonStore.getState().bookings.get(bookingId);
  if (other) {
    return t('booking', {
      name: other.clientName ?? other.walkInName ?? t('nameless'),
      span: formatSpan(visitSpan(other)),
    });
  }
  if (label) return t('namedException', {label});
  return t(`reasons.${reason}`, {
    span: contains(span, WHOLE_DAY) ? t('allDay') : formatSpan(span),
  });
}

/** What is in a booking's way on one day, by name. */
export const clashText = (clashes: readonly Clash[]) =>
  uniq(clashes.map(describe)).join('; ');

const listByDate = (clashes: Clash[]) =>
  Object.entries(groupBy(clashes, ({date}) => date))
    .map(
      ([date, ofDay]) => `${formatDate(date, 'short')} – ${clashText(ofDay)}`,
    )
    .join('\n');

function warningOf(
  refusal: Refusal,
  tried: ClashChoice,
): Question & {choice: ClashChoice} {
  const clashes = clash.array().parse(refusal.details.clashes);
  const anyway = {confirmLabel: t('override'), choice: {override: true}};
  if (refusal.code !== 'series_clash') {
    const title = t(refusal.code === 'slot_taken' ? 'taken' : 'outside');
    return {...anyway, title, message: clashText(clashes)};
  }
  // Skipping is refused only when it would leave nothing.
  if (tried.skipClashes) {
    return {...anyway, title: t('wholeSeries'), message: listByDate(clashes)};
  }
  return {
    title: t('series', {number: uniq(clashes.map(({date}) => date)).length}),
    message: `${listByDate(clashes)}\n\n${t('skipHint')}`,
    confirmLabel: t('skip'),
    choice: {skipClashes: true},
  };
}

/**
 * Runs a booking write. If something is in the way, it names it, asks, and
 * writes again with the answer. Null means she backed out.
 */
export async function withClashWarning<Result>(
  write: (choice: ClashChoice) => Promise<Result>,
  tried: ClashChoice = {},
): Promise<Result | null> {
  try {
    return await write(tried);
  } catch (error) {
    if (!isRefusal(error, 'slot_taken', 'outside_hours', 'series_clash')) {
      throw error;
    }
    const {choice, ...question} = warningOf(error, tried);
    const goesOn = await askToConfirm({
      ...question,
      tone: 'warning',
      icon: 'calendar-alert',
    });
    return goesOn ? withClashWarning(write, choice) : null;
  }
}
