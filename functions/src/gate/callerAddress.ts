import type {Request} from 'express';

import type {Context} from '../context';

/** Counted from the header's end, since the caller writes its beginning. */
export function callerAddress(context: Context, request: Request) {
  const hops = request.get('x-forwarded-for')?.split(',') ?? [];
  const nearestUntrusted = hops.at(-context.settings().trustedProxyHops);
  return nearestUntrusted?.trim() ?? request.socket.remoteAddress ?? '';
}
