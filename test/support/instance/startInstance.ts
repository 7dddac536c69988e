import {fork} from 'node:child_process';
import {once} from 'node:events';
import {fromRoot} from '../../../scripts/support/paths';
import {LOOPBACK} from '../../../scripts/support/ports';
import {apiClient} from '../apiClient';

/**
 * One more process of a test server, in the framework that production runs. It
 * shares the database and the outbox, and dies at the moment that `crash`
 * names: `{afterCommit: 2}` is as soon as its second transaction is saved.
 */
export async function startInstance(server, crash = {}) {
  const {projectId, context, clock, outbox} = server;
  const setup = {
    projectId,
    settings: context.settings(),
    clockOffset: clock.now() - Date.now(),
    crash,
  };
  const child = fork(
    fromRoot('test/support/instance/main.ts'),
    [JSON.stringify(setup)],
    {
      execArgv: ['--import', 'tsx'],
    },
  );
  const ended = once(child, 'close').then(([, signal]) => signal);
  const [port] = await Promise.race([
    once(child, 'message'),
    ended.then(() => Promise.reject(new Error('The instance did not start.'))),
  ]);
  child.on('message', text => outbox.push(text));

  const client = apiClient(`http://${LOOPBACK}:${port}`, () => outbox);
  return {
    ...client,
    ended,
    callAs: ({idToken}, op, input) =>
      client.call(
        'staffApi',
        {op, input},
        {authorization: `Bearer ${idToken}`},
      ),
    stop() {
      child.kill();
      return ended;
    },
  };
}
