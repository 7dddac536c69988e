import {z} from 'zod';
import {localDate} from '../model/fields';
import {lengthOf, MAX_OVERVIEW_DAYS} from '../overview/periods';
import type {Overview} from '../overview/summary';
import {because} from '../refusal';
import {returns, type StaffOperations} from './operation';

export const overviewOperations = {
  /** Without `seeAllBookings`, the figures are the caller's own. */
  'overview.get': {
    access: 'viewRevenue',
    input: z
      .strictObject({from: localDate, to: localDate})
      .refine(({from, to}) => from <= to, because('ends_before_start', 'to'))
      .refine(
        range => lengthOf(range) <= MAX_OVERVIEW_DAYS,
        because('period_too_long', 'to'),
      ),
    result: returns<Overview>(),
  },
} satisfies StaffOperations;
