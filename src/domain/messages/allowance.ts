/** A month's texts about bookings, in segments. Codes do not count. */
export type SmsUsage = {used: number; allowance: number};

const LOW_FROM = 0.8;

export function allowanceWarning({used, allowance}: SmsUsage) {
  if (used >= allowance) return 'allowance_spent';
  return used >= allowance * LOW_FROM ? 'allowance_low' : null;
}
