import type {ErrorRequestHandler} from 'express';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';

import {isRefusal} from '../../../src/domain/refusal';
import {
  type NoticeName,
  noticeView,
} from '../../../web/booking/document/plainViews';
import type {Context} from '../context';
import {sendView} from './sendView';

function noticeOf(error: unknown): [NoticeName, status: number] {
  if (isRefusal(error, 'rate_limited')) return ['tooMany', 429];
  if (isRefusal(error, 'link_not_found')) return ['unknownLink', 404];
  const isUnknown =
    isRefusal(error, 'salon_not_found', 'invalid_slug') ||
    error instanceof URIError;
  return isUnknown ? ['unknownSalon', 404] : ['fault', 500];
}

/** What Express raises for a condition or a range that a file does not meet. */
const unmet = z.object({status: z.literal([412, 416])});

/** Whatever goes wrong, a guest gets a page that says what to do. */
export const errorPages =
  (context: Context): ErrorRequestHandler =>
  async (error: unknown, _, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    response.set('Cache-Control', 'no-store');
    const {data: condition} = unmet.safeParse(error);
    if (condition) {
      response.sendStatus(condition.status);
      return;
    }
    const [notice, status] = noticeOf(error);
    if (notice === 'fault') logger.error('A page failed.', error);
    await sendView(context, response.status(status), noticeView(notice));
  };
