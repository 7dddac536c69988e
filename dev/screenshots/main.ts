import {noop} from 'es-toolkit';

import {startEmulators} from '../../scripts/emulators/startEmulators';
import {runCommand, stopSignal} from '../../scripts/support/command';
import {fromRoot} from '../../scripts/support/paths';
import {freePort} from '../../scripts/support/ports';
import {toInstant} from '../../src/domain/salonClock';
import {toMinute} from '../../src/domain/time';
import {addressesOf} from '../addresses';
import {serveDesk} from '../launcher/serveDesk';
import {saveStrip} from './saveStrip';
import {takeShots} from './takeShots';

/** A Friday in full swing, whenever the pictures are taken. */
const NOW = toInstant('2027-03-05', toMinute('11:10'));
const FILE = 'docs/screenshots.webp';

runCommand(async () => {
  const ports = {
    app: await freePort(),
    functions: await freePort(),
    firestore: await freePort(),
    auth: await freePort(),
  };
  const stop = stopSignal();
  const emulators = await startEmulators({
    authPort: ports.auth,
    firestorePort: ports.firestore,
  });

  try {
    // firebase-admin reads these as it starts, hence the late import.
    Object.assign(process.env, emulators.env, {
      SZALONKA_PUBLIC_URL: `${addressesOf(ports).functionsUrl}/site`,
    });
    // firebase-functions would log each request.
    console.debug = noop;
    const {serveDemo} = await import('./serveDemo');
    await Promise.all([emulators.ready, serveDesk(ports)]);
    const lastCode = await serveDemo(ports, NOW);
    stop.throwIfAborted();
    await saveStrip(await takeShots(ports, NOW, lastCode), fromRoot(FILE));
    console.log(`Saved ${FILE}`);
    return 0;
  } finally {
    await emulators.stop();
  }
});
