import {createHash, createHmac} from 'node:crypto';

import type {Context} from './context';

/** The same for the same values, in every deployment and for ever. */
export const digest = (...values: unknown[]) =>
  createHash('sha256')
    .update(JSON.stringify(values))
    .digest('hex')
    .slice(0, 32);

/** For values few enough to try them all, such as codes and phone numbers. */
export const keyedDigest = (context: Context, ...values: unknown[]) =>
  createHmac('sha256', context.settings().secret)
    .update(JSON.stringify(values))
    .digest('hex');
