import {SLOT_STEP_MIN} from '../schedule/slots';
import type {Minute} from '../time';

/** The starts worth offering: each that opens a free stretch, and the hours. */
export const suggestedStarts = (free: readonly Minute[]) =>
  free.filter(
    (minute, index) =>
      minute % 60 === 0 || free[index - 1] !== minute - SLOT_STEP_MIN,
  );
