import type {
  GuestInput,
  GuestOp,
  GuestResult,
} from '../../src/domain/operations/guest';
import type {RefusalCode} from '../../src/domain/refusal';

const TIMEOUT_MS = 30_000;

type Details = {code: RefusalCode; field?: string};
type Answer<Result> = {
  result: Result;
  error?: {message: string; details?: Details};
};

/** The domain's `Refusal` would bring zod along, which is as big as the page. */
export class Failure extends Error {
  readonly code: RefusalCode;
  readonly field?: string;

  constructor({code, field}: Details, sentence = '') {
    super(sentence);
    this.code = code;
    this.field = field;
  }
}

export const toFailure = (error: unknown) =>
  error instanceof Failure ? error : new Failure({code: 'unexpected'});

async function post<Result>(url: string, data: unknown) {
  // AbortSignal.timeout is missing from iPhones that guests still use.
  const request = new AbortController();
  setTimeout(() => request.abort(), TIMEOUT_MS);
  const {result, error} = await fetch(url, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({data}),
    signal: request.signal,
  })
    .then(response => response.json() as Promise<Answer<Result>>)
    .catch(() => Promise.reject(new Failure({code: 'unreachable'})));
  if (!error) return result;
  throw new Failure(error.details ?? {code: 'unexpected'}, error.message);
}

export const ask = <Op extends GuestOp>(
  base: string,
  op: Op,
  input: GuestInput<Op>,
) => post<GuestResult<Op>>(`${base}/api/guestApi`, {op, input});

type Recipient = {slug: string; contact: string};

export const requestCode = (base: string, recipient: Recipient) =>
  post(`${base}/api/requestCode`, recipient);

export const verifyCode = (base: string, recipient: Recipient, code: string) =>
  post<{token: string}>(`${base}/api/verifyCode`, {...recipient, code});
