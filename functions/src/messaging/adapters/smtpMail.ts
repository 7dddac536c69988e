import {z} from 'zod';

import type {MailSender, SendResult} from '../senders';

export const smtpServer = z.object({
  host: z.string(),
  port: z.coerce.number().int().default(587),
  /** `none` is for a relay on a private network. */
  encryption: z.enum(['starttls', 'tls', 'none']).default('starttls'),
  user: z.string().optional(),
  password: z.string().optional(),
  from: z.string(),
  timeoutMs: z.coerce.number().int().min(1).max(12_000).default(10_000),
});

type Server = z.output<typeof smtpServer>;

const smtpError = z
  .object({code: z.string(), responseCode: z.number().default(0)})
  .catch({code: 'unknown', responseCode: 0});

/** Leaves out the server's own words, which tend to repeat the address. */
function failureOf(error: unknown): SendResult {
  const {code, responseCode} = smtpError.parse(error);
  return {
    status: 'failed',
    reason: responseCode ? `SMTP ${responseCode}` : code,
    permanent: responseCode >= 500,
  };
}

async function transportTo(server: Server) {
  const {host, port, encryption, user, password, timeoutMs} = server;
  const {createTransport} = await import('nodemailer');
  return createTransport({
    host,
    port,
    secure: encryption === 'tls',
    requireTLS: encryption === 'starttls',
    ignoreTLS: encryption === 'none',
    auth: user ? {user, pass: password} : undefined,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
}

export const smtpMail = (server: Server): MailSender => ({
  async send(to, subject, text) {
    const transport = await transportTo(server);
    try {
      await transport.sendMail({from: server.from, to, subject, text});
      return {status: 'sent'};
    } catch (error) {
      return failureOf(error);
    }
  },
});
