import {isSupportedCountry} from 'libphonenumber-js/max';
import {z} from 'zod';

const count = z.coerce.number().int().min(0);

const caps = (perNumber: number, perSalon: number, total: number) =>
  z
    .strictObject({
      perNumber: count.default(perNumber),
      perSalon: count.default(perSalon),
      total: count.default(total),
    })
    .prefault({});

/** Segments a day. Each purpose has its own, so none can starve another. */
const smsDailyCaps = z.strictObject({
  /** Belongs to no salon. */
  signInCode: caps(10, 0, 500),
  guestCode: caps(10, 150, 3000),
  invitation: caps(3, 30, 300),
  alert: caps(20, 60, 2000),
  booking: caps(30, 1500, 20_000),
});

/** The European Economic Area, Switzerland, Britain, Serbia and Ukraine. */
const EUROPE =
  'HU AT BE BG CH CY CZ DE DK EE ES FI FR GB GR HR IE IS IT LI LT LU LV MT NL NO PL PT RO RS SE SI SK UA';

const countries = z
  .string()
  .transform(list => list.trim().split(/[\s,]+/))
  .pipe(z.array(z.string().refine(isSupportedCountry)));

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
  /** Pages and calls for one caller at one instance. A booking takes about 10. */
  guestRequestsPerMinute: count.min(1).default(300),
  /** Where texts may go. */
  smsCountries: countries.prefault(EUROPE),
  smsDailyCaps: smsDailyCaps.prefault({}),
  /** Segments a month for a salon that has been given no figure of its own. */
  smsAllowance: count.default(1000),
});

export type ServerSettings = z.output<typeof serverSettings>;
export type SmsBudget = keyof ServerSettings['smsDailyCaps'];
