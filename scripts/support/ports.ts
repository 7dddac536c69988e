import getPort, {portNumbers} from 'get-port';
import {SetupError} from './command';

export const LOOPBACK = '127.0.0.1';

const PORTS_PER_PROCESS = 20;
const FIRST_PORT = 11_000 + (process.pid % 1000) * PORTS_PER_PROCESS;

/**
 * A port for a program that will listen only seconds later. It lies below
 * those that the system hands out meanwhile, in a stretch of this process's own.
 */
export function freePort(): Promise<number> {
  return getPort({host: LOOPBACK, port: portNumbers(FIRST_PORT, 32_000)});
}

/** The port that `variable` names, or else the usual one; it must be free. */
export async function chosenPort(
  variable: string,
  usual: number,
): Promise<number> {
  const port = Number(process.env[variable] ?? usual);
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    throw new SetupError(`${variable} must be a port from 1024 to 65535.`);
  }
  if ((await getPort({host: LOOPBACK, port})) !== port) {
    throw new SetupError(
      `Port ${port} is busy: stop what uses it, or set ${variable} to another.`,
    );
  }
  return port;
}
