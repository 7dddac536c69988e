export type SendResult =
  | {status: 'sent'}
  | {
      status: 'failed';
      /** Goes to the log, so it never quotes the request or the answer. */
      reason: string;
      /** Whether another attempt would fail in the same way. */
      permanent: boolean;
    };

export const UNCONFIGURED = {
  status: 'failed',
  reason: 'not configured',
  permanent: true,
} satisfies SendResult;

export type SmsSender = {
  send: (toE164: string, text: string) => Promise<SendResult>;
};

export type MailSender = {
  send: (to: string, subject: string, text: string) => Promise<SendResult>;
};

export type PushGateway = {
  register: (token: string, staffId: string) => Promise<void>;
  send: (staffId: string, title: string, body: string) => Promise<SendResult>;
};
