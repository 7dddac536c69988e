import {maxBy} from 'es-toolkit';

import type {RefusalCode} from '../refusal';
import {toClockTime} from '../time';
import type {MemberDay} from './hours';
import type {Shift} from './planning';
import {contains, overlaps, type Span, subtract, toSpan} from './spans';

const BREAK_MIN = 30;
const LUNCH = toSpan({from: '12:00', to: '12:30'});
const USUAL_SHIFT = toSpan({from: '09:00', to: '17:00'});

export const MAX_BREAKS = 3;

function breakProblem(
  pause: Span,
  earlier: readonly Span[],
  work: Span,
): RefusalCode | null {
  if (pause.to <= pause.from) return 'ends_before_start';
  if (!contains(work, pause)) return 'break_outside_hours';
  return earlier.some(other => overlaps(other, pause))
    ? 'breaks_overlap'
    : null;
}

/** What is wrong with a shift's end, and with each of its breaks. */
export function shiftProblems(shift: Shift): {
  to?: RefusalCode;
  breaks: (RefusalCode | null)[];
} {
  if (!shift.isWorking) return {breaks: []};
  if (shift.to <= shift.from) return {to: 'ends_before_start', breaks: []};
  const pauses = shift.breaks.map(toSpan);
  return {
    breaks: pauses.map((pause, index) =>
      breakProblem(pause, pauses.slice(0, index), toSpan(shift)),
    ),
  };
}

const clockTimes = ({from, to}: Span) => ({
  from: toClockTime(from),
  to: toClockTime(to),
});

/** At noon if she works then, else in the middle of her longest stretch. */
export function suggestedBreak(shift: Shift) {
  const stretches = subtract([toSpan(shift)], shift.breaks.map(toSpan));
  const longest = maxBy(stretches, ({from, to}) => to - from);
  const worksAtNoon = stretches.some(
    ({from, to}) => from < LUNCH.from && LUNCH.to < to,
  );
  if (!longest || worksAtNoon) return clockTimes(LUNCH);
  const middle = (longest.from + longest.to) / 2;
  const from = Math.floor(middle / BREAK_MIN) * BREAK_MIN;
  return clockTimes({from, to: from + BREAK_MIN});
}

/** Her day as it stands, for a one-day change to start from. */
export const editableShift = ({shift, breaks}: MemberDay): Shift => ({
  isWorking: shift !== null,
  ...clockTimes(shift ?? USUAL_SHIFT),
  breaks: breaks
    .filter(pause => shift && contains(shift, pause))
    .map(clockTimes),
});

export function firstProblem(shift: Shift) {
  const {to, breaks} = shiftProblems(shift);
  return to ?? breaks.find(problem => problem !== null);
}
