export const GATEWAY_DOWN = {
  status: 'failed',
  reason: 'HTTP 500',
  permanent: false,
};

export const withoutLink = text => text.replace(/http\S+\/f\/[\w-]{16}$/, '…');

/** Runs the scheduled job once, and gives what it sent on that channel. */
export async function sentByJob(server, channel = 'sms') {
  const before = server.outbox.length;
  await server.runSender();
  return server.outbox.slice(before).filter(each => each.channel === channel);
}

/** A booking's texts as its detail screen gets them. */
export async function messageStates(salon, booking) {
  const {messages} = await salon.owner.call('message.list', {
    bookingId: booking.id,
  });
  return messages.map(({kind, status, reason}) =>
    [kind, status, reason].filter(Boolean).join(' '),
  );
}
