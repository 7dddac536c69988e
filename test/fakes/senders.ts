/** Senders that only record. A test can replace a `send` to make it fail. */
export function recordingSenders() {
  const outbox = [];
  const pushTokens = new Map();
  const record = async message => {
    outbox.push(message);
    return {status: 'sent'};
  };
  return {
    outbox,
    pushTokens,
    sms: {send: (to, text) => record({channel: 'sms', to, text})},
    mail: {
      send: (to, subject, text) => record({channel: 'mail', to, subject, text}),
    },
    push: {
      register: async (token, staffId) => void pushTokens.set(token, staffId),
      send: (to, title, text) => record({channel: 'push', to, title, text}),
    },
  };
}
