import {addDays, type DateRange, type LocalDate, weekAround} from '../time';

/** A page of the diary: the day, or the week, around a date. */
export type Page = {view: 'day' | 'week'; date: LocalDate};

export const rangeOf = ({view, date}: Page): DateRange =>
  view === 'week' ? weekAround(date) : {from: date, to: date};

/** The date that many pages on. */
export const turned = ({view, date}: Page, pages: number) =>
  addDays(date, pages * (view === 'week' ? 7 : 1));

/** The page's dates, between those of the pages before and after it. */
export const rangesAround = (page: Page) =>
  [-1, 0, 1].map(pages => rangeOf({...page, date: turned(page, pages)}));
