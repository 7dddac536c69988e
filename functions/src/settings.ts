import {z} from 'zod';

const count = z.coerce.number().int().min(0);

/** What differs between deployments. */
export const serverSettings = z.object({
  /** Keys the hashes of codes and contacts, and signs guests' tokens. */
  secret: z.string().min(32),
  /** Where the world reaches the `site` function. */
  publicUrl: z.url().transform(url => url.replace(/\/$/, '')),
  /** The folder with the built booking page and desk app. */
  siteDir: z.string(),
  /** How many entries at the end of X-Forwarded-For our own proxies add. */
  trustedProxyHops: count.min(1).default(1),
  codesPerCallerHourly: count.default(30),
});

export type ServerSettings = z.output<typeof serverSettings>;
