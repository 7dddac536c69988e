import type {Context} from '../../functions/src/context';
import type {SendResult} from '../../functions/src/messaging/senders';

export type Outgoing = {
  channel: 'sms' | 'mail' | 'push';
  to: string;
  subject?: string;
  text: string;
};

/** Senders that reach nobody, and hand each message to `keep`. */
export function standInSenders(
  keep: (message: Outgoing) => unknown,
): Pick<Context, 'sms' | 'mail' | 'push'> {
  async function send(message: Outgoing): Promise<SendResult> {
    await keep(message);
    return {status: 'sent'};
  }
  return {
    sms: {send: (to, text) => send({channel: 'sms', to, text})},
    mail: {
      send: (to, subject, text) => send({channel: 'mail', to, subject, text}),
    },
    push: {
      register(token, staffId) {
        console.log(`push registered for ${staffId}: ${token}`);
        return Promise.resolve();
      },
      send: (to, title, body) =>
        send({channel: 'push', to, text: `${title}\n${body}`}),
    },
  };
}

export const codeIn = (text: string) => /(?<!\S)\d{6}\b/.exec(text)?.[0];
