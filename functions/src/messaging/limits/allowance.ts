import type {SmsUsage} from '../../../../src/domain/messages/allowance';
import {toLocal} from '../../../../src/domain/salonClock';
import {monthOf} from '../../../../src/domain/time';
import {serverOnly} from '../../data/converter';
import type {SalonScope} from '../../data/salonScope';

export const usageDoc = <T>({data}: Pick<SalonScope, 'data'>, id: string) =>
  data.salon.collection('usage').withConverter(serverOnly<T>()).doc(id);

export const thisMonth = ({context}: SalonScope) =>
  monthOf(toLocal(context.clock()).date);

/** The segments used this month. */
export const monthCounter = (scope: SalonScope) =>
  usageDoc<{count: number}>(scope, thisMonth(scope));

/** The salon's own figure, which only the operator sets. */
export const allowanceRef = (scope: Pick<SalonScope, 'data'>) =>
  usageDoc<{segments: number}>(scope, 'allowance');

export async function readAllowance(scope: SalonScope) {
  const own = await scope.read.find(allowanceRef(scope));
  return own?.segments ?? scope.context.settings().smsAllowance;
}

export async function readUsage(scope: SalonScope): Promise<SmsUsage> {
  const [month, allowance] = await Promise.all([
    scope.read.find(monthCounter(scope)),
    readAllowance(scope),
  ]);
  return {used: month?.count ?? 0, allowance};
}
