import type {ServerSettings} from '../functions/src/settings';

const PLENTY = 100_000;
const caps = {perNumber: PLENTY, perSalon: PLENTY, total: PLENTY};

/** For servers whose texts cost nothing, and whose callers share an address. */
export const GENEROUS_LIMITS = {
  codesPerCallerHourly: PLENTY,
  guestRequestsPerMinute: PLENTY,
  smsAllowance: PLENTY,
  smsDailyCaps: {
    signInCode: caps,
    guestCode: caps,
    invitation: caps,
    alert: caps,
    booking: caps,
  },
} satisfies Partial<ServerSettings>;
