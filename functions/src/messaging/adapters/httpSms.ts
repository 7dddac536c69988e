import {attempt, mapValues} from 'es-toolkit';
import {z} from 'zod';

import type {SendResult, SmsSender} from '../senders';

const PLACEHOLDER = /\{\{(to|digits|text|key)\}\}/g;

/** Of the 4xx answers, only a time-out and "slow down" are worth a retry. */
const WORTH_RETRYING = [408, 429];

const BODY_TYPES = {
  json: {
    contentType: 'application/json',
    escape: (value: string) => JSON.stringify(value).slice(1, -1),
  },
  form: {
    contentType: 'application/x-www-form-urlencoded',
    escape: encodeURIComponent,
  },
};

const pattern = z
  .string()
  .transform(source => attempt(() => new RegExp(source))[1])
  .pipe(z.instanceof(RegExp));

/** Describes any HTTP gateway. functions/.env.example explains each field. */
export const smsGateway = z.object({
  url: z.url({protocol: /^https?$/}),
  method: z.enum(['GET', 'POST', 'PUT']).default('POST'),
  headers: z.record(z.string(), z.string()).default({}),
  body: z.string().optional(),
  bodyType: z.enum(['json', 'form']).default('json'),
  user: z.string().optional(),
  key: z.string().default(''),
  success: pattern.optional(),
  rejection: pattern.optional(),
  timeoutMs: z.coerce.number().int().min(1).max(12_000).default(10_000),
});

type Gateway = z.output<typeof smsGateway>;

function requestFor(gateway: Gateway, to: string, text: string) {
  const {url, method, body, bodyType, user, key} = gateway;
  const values = {to, digits: to.slice(1), text, key};
  // In one pass, so that a placeholder inside a salon's name stays text.
  const fill = (template: string, escape: (value: string) => string) =>
    template.replace(PLACEHOLDER, (_, name: keyof typeof values) =>
      escape(values[name]),
    );
  const forHeader = (value: string) =>
    value === text ? encodeURIComponent(value) : value;

  const {contentType, escape} = BODY_TYPES[bodyType];
  const headers = new Headers(
    mapValues(gateway.headers, value => fill(value, forHeader)),
  );
  if (body && !headers.has('content-type')) {
    headers.set('content-type', contentType);
  }
  if (user) {
    const credentials = Buffer.from(`${user}:${key}`).toString('base64');
    headers.set('authorization', `Basic ${credentials}`);
  }
  return new Request(fill(url, encodeURIComponent), {
    method,
    headers,
    body: body && fill(body, escape),
    // Following one would hand the key to another host.
    redirect: 'manual',
  });
}

function resultOf(
  {success, rejection}: Gateway,
  {ok, status}: Response,
  answer: string,
): SendResult {
  const isRejected = rejection?.test(answer) ?? false;
  if (ok && !isRejected && (success?.test(answer) ?? true)) {
    return {status: 'sent'};
  }
  const isOurFault = !ok && status < 500 && !WORTH_RETRYING.includes(status);
  return {
    status: 'failed',
    reason: ok ? `an error inside HTTP ${status}` : `HTTP ${status}`,
    permanent: isRejected || isOurFault,
  };
}

export const httpSms = (gateway: Gateway): SmsSender => ({
  async send(to, text) {
    const request = requestFor(gateway, to, text);
    const signal = AbortSignal.timeout(gateway.timeoutMs);
    try {
      const response = await fetch(request, {signal});
      return resultOf(gateway, response, await response.text());
    } catch {
      const reason = signal.aborted ? 'timed out' : 'unreachable';
      return {status: 'failed', reason, permanent: false};
    }
  },
});
