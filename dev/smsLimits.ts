import type {ServerSettings} from '../functions/src/settings';

const PLENTY = 100_000;
const caps = {perNumber: PLENTY, perSalon: PLENTY, total: PLENTY};

/** For servers whose texts cost nothing. */
export const GENEROUS_SMS_LIMITS = {
  smsAllowance: PLENTY,
  smsDailyCaps: {
    signInCode: caps,
    guestCode: caps,
    invitation: caps,
    alert: caps,
    booking: caps,
  },
} satisfies Partial<ServerSettings>;
