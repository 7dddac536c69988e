import type {Client} from '../model/client';
import type {BookingMessage} from '../operations/messages';
import {whyUnreachable} from './delivery';

/** What became of a text, or will: her card may stop one that is queued. */
export function outlookOf(
  {status, attempts, reason}: BookingMessage,
  card?: Client,
) {
  if (status !== 'queued') return {state: status, reason};
  const obstacle = card && whyUnreachable(card);
  if (obstacle) return {state: 'blocked', reason: obstacle} as const;
  return {state: attempts > 0 ? 'retrying' : status, reason} as const;
}
