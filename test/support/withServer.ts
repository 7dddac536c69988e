import {startServer} from './server';

/** For Jest: a server that is new for each test of the file. */
export function withServer(options?) {
  const server = {};
  beforeEach(
    async () => void Object.assign(server, await startServer(options)),
  );
  afterEach(() => server.stop());
  return server;
}
