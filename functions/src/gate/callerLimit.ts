import {once} from 'es-toolkit';
import type {Request} from 'express';
import {RateLimiterMemory} from 'rate-limiter-flexible';

import {refuse} from '../../../src/domain/refusal';
import type {Context} from '../context';
import {callerAddress} from './callerAddress';

/** Counts a request, and refuses it past the limit. */
export type CallerLimit = (request: Request) => Promise<void>;

/** Kept in the instance's memory, since it is there to spare the database. */
export function callerLimit(context: Context): CallerLimit {
  const limiter = once(
    () =>
      new RateLimiterMemory({
        points: context.settings().guestRequestsPerMinute,
        duration: 60,
      }),
  );
  return async request => {
    await limiter()
      .consume(callerAddress(context, request))
      .catch(() => refuse('rate_limited'));
  };
}
