import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {rm} from 'node:fs/promises';

import {startEmulators} from '../scripts/emulators/startEmulators';
import {runCommand, SetupError, stopSignal} from '../scripts/support/command';
import {fromRoot} from '../scripts/support/paths';
import {chosenPort} from '../scripts/support/ports';
import {addressesOf, type Ports, USUAL_PORTS} from './addresses';
import {showLogLine, tickSender, warmUp} from './launcher/emulatedFunctions';
import {serveDesk} from './launcher/serveDesk';
import {watchFunctions} from './launcher/watchFunctions';
import {welcome} from './launcher/welcome';

const dataDir = fromRoot(process.env.SZALONKA_DATA || '.data', 'emulators');

async function choosePorts(): Promise<Ports> {
  const port = (name: keyof Ports) =>
    chosenPort(`SZALONKA_${name.toUpperCase()}_PORT`, USUAL_PORTS[name]);
  return {
    app: await port('app'),
    functions: await port('functions'),
    firestore: await port('firestore'),
    auth: await port('auth'),
  };
}

async function makeDemo(env: NodeJS.ProcessEnv) {
  console.log('Opening the demo salon…');
  // firebase-admin reads these as it starts, hence the late import.
  Object.assign(process.env, env);
  const {makeDemoSalon} = await import('./demo/makeDemoSalon');
  await makeDemoSalon(Date.now());
}

runCommand(async () => {
  const ports = await choosePorts();
  const {appUrl, functionsUrl} = addressesOf(ports);
  const dir = fromRoot(`.cache/dev/${ports.functions}`);
  const env = {SZALONKA_PUBLIC_URL: `${functionsUrl}/site`};
  await watchFunctions(dir, appUrl);

  const stop = stopSignal();
  const stopped = once(stop, 'abort');
  const data = {isWhole: existsSync(dataDir)};
  const emulators = await startEmulators({
    authPort: ports.auth,
    firestorePort: ports.firestore,
    functions: {dir, port: ports.functions},
    dataDir,
    env,
    onLine: showLogLine,
  });

  async function serve() {
    console.log('Starting the emulators…');
    await Promise.all([emulators.ready, serveDesk(ports)]);
    await Promise.all([
      warmUp(functionsUrl),
      data.isWhole ? Promise.resolve() : makeDemo({...emulators.env, ...env}),
    ]);
    stop.throwIfAborted();
    data.isWhole = true;
    console.log(welcome(ports));
    void tickSender(functionsUrl, stop);
    await emulators.exited;
    throw new SetupError('The emulators have stopped by themselves.');
  }

  try {
    await Promise.race([serve(), stopped]);
    console.log('Saving and stopping…');
    return 0;
  } finally {
    await emulators.stop();
    // Half a demo salon is dropped, so that the next start makes a whole one.
    const leftovers = data.isWhole ? [dir] : [dir, dataDir];
    for (const path of leftovers)
      await rm(path, {recursive: true, force: true});
  }
});
