import {formatNumber} from '../../../src/domain/format';
import {
  allowanceWarning,
  type SmsUsage,
} from '../../../src/domain/messages/allowance';
import {can} from '../../../src/domain/permissions';
import {toLocal} from '../../../src/domain/salonClock';
import {monthOf} from '../../../src/domain/time';
import {serverOnly} from '../data/converter';
import {type SalonScope, transact} from '../data/salonScope';
import {postToInbox} from './inbox';
import {translate} from './translate';

const t = translate('inbox');

const usageDoc = <T>({data}: Pick<SalonScope, 'data'>, id: string) =>
  data.salon.collection('usage').withConverter(serverOnly<T>()).doc(id);

const thisMonth = ({context}: SalonScope) =>
  monthOf(toLocal(context.clock()).date);

/** The segments used this month. */
export const monthCounter = (scope: SalonScope) =>
  usageDoc<{count: number}>(scope, thisMonth(scope));

/** The salon's own figure, which only the operator sets. */
export const allowanceRef = (scope: Pick<SalonScope, 'data'>) =>
  usageDoc<{segments: number}>(scope, 'allowance');

const lastWarningRef = (scope: SalonScope) =>
  usageDoc<{key: string}>(scope, 'lastWarning');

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

/** Each warning is given once a month, and again if the allowance changes. */
async function dueWarning(scope: SalonScope) {
  const [usage, last] = await Promise.all([
    readUsage(scope),
    scope.read.find(lastWarningRef(scope)),
  ]);
  const kind = allowanceWarning(usage);
  const key = [thisMonth(scope), kind, usage.allowance].join();
  return kind && key !== last?.key ? ({...usage, kind, key} as const) : null;
}

export async function warnOfAllowance(scope: SalonScope) {
  // Nearly always there is none, and then the counter need not be locked.
  if (!(await dueWarning(scope))) return;
  await transact(scope, async transaction => {
    const warning = await dueWarning(transaction);
    if (!warning) return;
    const {kind, key, used, allowance} = warning;
    const recipients = (await transaction.read.team()).filter(
      member =>
        member.userId &&
        (can(member, 'ownSalon') || can(member, 'manageSettings')),
    );
    transaction.tx.set(lastWarningRef(transaction), {key});
    postToInbox(transaction, recipients, {
      kind,
      title: t(`titles.${kind}`),
      body: t(kind, {
        used: formatNumber(used),
        allowance: formatNumber(allowance),
      }),
    });
  });
}
