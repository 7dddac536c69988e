import type {
  ClockTime,
  LocalDate,
  Minute,
} from '../../src/domain/daysAndMinutes';
import {
  formatDuration,
  formatHuf,
  formatNumber,
  formatTime,
} from '../../src/domain/formatFigures';
import type {Quote} from '../../src/domain/guest/quote';
import type {Failure} from './api';
import type {Page} from './boot';
import {dateText} from './dates';

type Texts = Page['texts'];

export const fill = (text: string, values: Record<string, string | number>) =>
  text.replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));

export const fillTime = (
  text: string,
  date: LocalDate,
  time: ClockTime | Minute,
) => fill(text, {date: dateText(date, 'day'), time: formatTime(time)});

export function priceText(texts: Texts, {priceHuf, priceFrom}: Quote) {
  const [least, most] = priceHuf;
  const isRange = least < most;
  const price = (isRange ? `${formatNumber(least)}–` : '') + formatHuf(most);
  if (!priceFrom) return price;
  return fill(isRange ? texts.rangeFrom : texts.priceFrom, {price});
}

export const durationText = (
  texts: Texts,
  {durationMin: [least, most]}: Quote,
) =>
  least < most ? fill(texts.minuteRange, {least, most}) : formatDuration(most);

/** The server's sentence, unless the page has one that suits a guest better. */
export function failureText(texts: Texts, {code, message}: Failure) {
  const own: Partial<Record<string, string>> = texts.errors;
  return own[code] ?? message;
}
