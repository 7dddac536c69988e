import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {addressesOf} from './app';
import {test as base} from './fixtures';

/**
 * Stands between the browser and the test's functions, Firestore and Auth, so
 * that the line can fail or hang while the app's own files still load.
 */
async function openLine({projectId, authUrl, firestore, functionsUrl}) {
  const relays = [];
  const sockets = new Set();
  let state = 'up';
  let traffic = '';

  function forward(from, to) {
    sockets.add(from);
    from.on('data', data => {
      if (state !== 'up') return;
      traffic += data.toString('latin1');
      to.write(data);
    });
    from.on('error', () => from.destroy());
    from.on('close', () => state === 'up' && to.end());
  }

  async function relay(port) {
    const listener = createServer(near => {
      if (state === 'cut') return near.destroy();
      const far = connect(Number(port), '127.0.0.1');
      forward(near, far);
      forward(far, near);
    }).listen(0, '127.0.0.1');
    relays.push(listener);
    await once(listener, 'listening');
    return listener.address().port;
  }

  function restartAs(next) {
    state = next;
    sockets.forEach(socket => socket.destroy());
    sockets.clear();
  }

  const relayed = async url =>
    `http://127.0.0.1:${await relay(new URL(url).port)}`;
  return {
    addresses: {
      projectId,
      authUrl: await relayed(authUrl),
      functionsUrl: await relayed(functionsUrl),
      firestore: {...firestore, port: await relay(firestore.port)},
    },
    cut: () => restartAs('cut'),
    /** Connections stay open and are accepted, but nothing gets through. */
    hang: () => (state = 'hanging'),
    mend: () => restartAs('up'),
    /** All that has passed, in both directions, since the last call. */
    takeTraffic() {
      const taken = traffic;
      traffic = '';
      return taken;
    },
    close() {
      restartAs('cut');
      relays.forEach(listener => listener.close());
    },
  };
}

export const test = base.extend({
  async line({server}, use) {
    const line = await openLine(addressesOf(server));
    await use(line);
    line.close();
  },

  async app({app, line}, use) {
    await app.page.addInitScript(
      given => (window.testAddresses = given),
      line.addresses,
    );
    await use(app);
  },
});

/** Runs in the page. Applies `changes`, and returns all that is stored. */
async function openStorage(changes) {
  const done = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const db = await done(indexedDB.open('account'));
  const [name] = db.objectStoreNames;
  const store = db.transaction(name, 'readwrite').objectStore(name);
  for (const [key, text] of Object.entries(changes)) store.put(text, key);
  const texts = await done(store.getAll());
  db.close();
  return [...texts, ...Object.values(localStorage)].join('\n');
}

export const storedText = (page, changes = {}) =>
  page.evaluate(openStorage, changes);
