import {type ClockTime, type Minute, toMinute} from '../time';

/** Half-open: one that ends at 10:00 does not touch one that starts then. */
export type Span = {from: Minute; to: Minute};

export const toSpan = (times: Record<keyof Span, ClockTime>): Span => ({
  from: toMinute(times.from),
  to: toMinute(times.to),
});

export const overlaps = (a: Span, b: Span) => a.from < b.to && b.from < a.to;

export const contains = (outer: Span, inner: Span) =>
  outer.from <= inner.from && inner.to <= outer.to;

export const intersect = (a: Span, b: Span): Span | null =>
  overlaps(a, b)
    ? {from: Math.max(a.from, b.from), to: Math.min(a.to, b.to)}
    : null;

function cut(span: Span, hole: Span): Span[] {
  if (!overlaps(span, hole)) return [span];
  return [
    {from: span.from, to: hole.from},
    {from: hole.to, to: span.to},
  ].filter(part => part.from < part.to);
}

export const subtract = (spans: Span[], holes: readonly Span[]): Span[] =>
  holes.reduce((left, hole) => left.flatMap(span => cut(span, hole)), spans);

export const totalMinutes = (spans: readonly Span[]) =>
  spans.reduce((total, span) => total + span.to - span.from, 0);
