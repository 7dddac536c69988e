import type {Staff} from '../../domain/model/staff';
import type {Instant} from '../../domain/salonClock';

/** One unbroken stretch of listening. Nothing of it acts after its `signal`. */
export type Round = {
  me: Staff;
  /** When it began, on the clock that stamps the records. */
  databaseTime: Instant;
  signal: AbortSignal;
  /** Has the next round take over, at the latest after this long. */
  renewWithin: (ms: number) => void;
  fail: (error: unknown) => void;
};

/** Runs something, which returns its stop, for as long as the round lasts. */
export function during(signal: AbortSignal, start: () => () => void) {
  if (!signal.aborted) signal.addEventListener('abort', start());
}
