import {GrpcStatus} from 'firebase-admin/firestore';
import {
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  type HttpsFunction,
  onCall,
  type Request as RawRequest,
} from 'firebase-functions/https';

import {REGION} from '../../../src/domain/operations/region';
import {Refusal, type RefusalCode, refuse} from '../../../src/domain/refusal';
import {errorText} from '../../../src/i18n/errorText';
import {problemOf} from './requestLimits';

export type Request = CallableRequest<unknown>;

const STATUS: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  rate_limited: 'resource-exhausted',
  request_too_large: 'invalid-argument',
  unknown_field: 'invalid-argument',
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

type Options = CallableOptions & {
  /** Whether a request with this unchecked data may be as large as a file. */
  bringsFile?: (data: unknown) => boolean;
};

/** A callable function whose refusals reach the caller by their code. */
export function callable(
  handle: (request: Request) => Promise<unknown>,
  {bringsFile, ...options}: Options = {},
): HttpsFunction {
  const turnedAway = new WeakMap<RawRequest, RefusalCode>();

  const answer = onCall<unknown>(
    {region: REGION, ...options},
    async request => {
      try {
        const problem = turnedAway.get(request.rawRequest);
        return problem ? refuse(problem) : await handle(request);
      } catch (error) {
        if (error instanceof Refusal) throw toHttpsError(error);
        if (lostEveryAttempt(error)) throw toHttpsError(new Refusal('busy'));
        throw error;
      }
    },
  );

  // The SDK decodes a body before any handler runs, and a bad one crashes it.
  // So it is handed an empty one, and the handler refuses in the usual form.
  const screen = (...[request, response]: Parameters<HttpsFunction>) => {
    const problem = problemOf(request, bringsFile);
    if (problem) {
      turnedAway.set(request, problem);
      request.body = {data: null};
    }
    return answer(request, response);
  };
  return Object.assign(screen, answer);
}
