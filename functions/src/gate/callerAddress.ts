import type {Context} from '../context';
import type {Request} from './callable';

/** Counted from the header's end, since the caller writes its beginning. */
export function callerAddress(context: Context, {rawRequest}: Request) {
  const hops = rawRequest.get('x-forwarded-for')?.split(',') ?? [];
  const nearestUntrusted = hops.at(-context.settings().trustedProxyHops);
  return nearestUntrusted?.trim() ?? rawRequest.socket.remoteAddress;
}
