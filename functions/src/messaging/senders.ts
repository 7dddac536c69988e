export type SendResult =
  | {status: 'sent'}
  /** `permanent` when another attempt would fail in the same way. */
  | {status: 'failed'; reason: string; permanent: boolean};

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
