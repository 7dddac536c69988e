import type {Context} from '../context';

/** What the host puts before our own paths, which a request does not show. */
export const basePath = (context: Context) =>
  new URL(context.settings().publicUrl).pathname.replace(/\/$/, '');
