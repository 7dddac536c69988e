import {constantCase, mapValues} from 'es-toolkit';
import type {z} from 'zod';

import {httpSms, smsGateway} from './messaging/adapters/httpSms';
import {smtpMail, smtpServer} from './messaging/adapters/smtpMail';
import {UNCONFIGURED} from './messaging/senders';
import {serverSettings} from './settings';

type Environment = Record<string, string | undefined>;

/** These come from Secret Manager, and the rest from an .env file. */
export const SECRETS = ['SZALONKA_SECRET', 'SMTP_PASSWORD', 'SMS_KEY'];

const JSON_VARIABLES = ['SZALONKA_SMS_DAILY_CAPS', 'SMS_HEADERS'];

/** Names the variable and never its value, which may be a secret. */
const wrong = (variable: string) =>
  new Error(`${variable} is missing or wrong: see functions/.env.example.`);

function valueOf(env: Environment, variable: string): unknown {
  const text = env[variable];
  if (!text) return undefined;
  try {
    return JSON_VARIABLES.includes(variable) ? JSON.parse(text) : text;
  } catch {
    throw wrong(variable);
  }
}

/** With the prefix SMS, the field `timeoutMs` comes from SMS_TIMEOUT_MS. */
function read<Schema extends z.ZodObject>(
  env: Environment,
  prefix: string,
  schema: Schema,
) {
  const variableOf = (field: unknown) =>
    `${prefix}_${constantCase(String(field))}`;
  const result = schema.safeParse(
    mapValues(schema.shape, (_, field) => valueOf(env, variableOf(field))),
  );
  if (result.success) return result.data;
  throw wrong(variableOf(result.error.issues[0]?.path[0]));
}

const unconfigured = {send: () => Promise.resolve(UNCONFIGURED)};

/** A deployment's settings and senders, from its variables and secrets. */
export function configure(env: Environment, siteDir: string) {
  const sms = env.SMS_URL
    ? httpSms(read(env, 'SMS', smsGateway))
    : unconfigured;
  const mail = env.SMTP_HOST
    ? smtpMail(read(env, 'SMTP', smtpServer))
    : unconfigured;
  const settings = read(env, 'SZALONKA', serverSettings.omit({siteDir: true}));
  return {sms, mail, settings: {...settings, siteDir}};
}
