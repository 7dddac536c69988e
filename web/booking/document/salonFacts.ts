import {compact} from 'es-toolkit';
import type {Salon} from '../../../src/domain/model/salon';
import {plainWords} from '../../../src/domain/text';
import {MINUTES_IN_DAY} from '../../../src/domain/time';
import page from '../../../src/i18n/locales/hu/page.json';
import {fill} from '../wording';

const texts = page.salon;

/** Owners often write the town into the address as well. */
export function placeOf({city, address}: Salon) {
  const written = plainWords(address);
  const hasCity = plainWords(city).every(word => written.includes(word));
  return compact([!hasCity && city, address]).join(', ');
}

function spanText(minutes: number) {
  if (minutes > MINUTES_IN_DAY && minutes % MINUTES_IN_DAY === 0) {
    return fill(texts.deadlineDays, {count: minutes / MINUTES_IN_DAY});
  }
  return minutes % 60 === 0
    ? fill(texts.deadlineHours, {count: minutes / 60})
    : fill(texts.deadlineMinutes, {count: minutes});
}

export const deadlineText = ({settings: {cancelDeadlineMin}}: Salon) =>
  cancelDeadlineMin > 0
    ? fill(texts.deadline, {span: spanText(cancelDeadlineMin)})
    : texts.noDeadline;
