import {GrpcStatus} from 'firebase-admin/firestore';
import {
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';

import {REGION} from '../../../src/domain/operations/region';
import {Refusal, type RefusalCode} from '../../../src/domain/refusal';
import {errorText} from '../../../src/i18n/errorText';

export type Request = CallableRequest<unknown>;

const STATUS: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  rate_limited: 'resource-exhausted',
  conflict: 'aborted',
  busy: 'aborted',
};

function toHttpsError({code, details}: Refusal) {
  const usual = 'field' in details ? 'invalid-argument' : 'failed-precondition';
  return new HttpsError(STATUS[code] ?? usual, errorText(code), {
    ...details,
    code,
  });
}

const lostEveryAttempt = (error: unknown) =>
  error instanceof Error &&
  'code' in error &&
  error.code === GrpcStatus.ABORTED;

/** A callable function whose refusals reach the caller by their code. */
export const callable = (
  handle: (request: Request) => Promise<unknown>,
  options: CallableOptions = {},
) =>
  onCall<unknown>({region: REGION, ...options}, async request => {
    try {
      return await handle(request);
    } catch (error) {
      if (error instanceof Refusal) throw toHttpsError(error);
      if (lostEveryAttempt(error)) throw toHttpsError(new Refusal('busy'));
      throw error;
    }
  });
