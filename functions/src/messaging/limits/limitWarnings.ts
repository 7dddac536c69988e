import {mapValues} from 'es-toolkit';
import {formatNumber} from '../../../../src/domain/format';
import {allowanceWarning} from '../../../../src/domain/messages/allowance';
import {can} from '../../../../src/domain/permissions';
import {toLocal} from '../../../../src/domain/salonClock';
import {type SalonScope, transact} from '../../data/salonScope';
import {translate} from '../../translate';
import {postToInbox} from '../queueing/inbox';
import {readUsage, thisMonth, usageDoc} from './allowance';

type Warning = {
  kind: 'allowance_low' | 'allowance_spent' | 'codes_capped';
  body: string;
  /** A warning with the same key as the last one is not given again. */
  key: string;
};

const t = translate('inbox');

/** Tells those who run the salon what `find` finds, unless they have been told. */
async function warnOnce(
  scope: SalonScope,
  recordId: string,
  find: (scope: SalonScope) => Warning | Promise<Warning | null>,
) {
  const lastRef = usageDoc<Pick<Warning, 'key'>>(scope, recordId);
  async function findNew(within: SalonScope) {
    const [warning, last] = await Promise.all([
      find(within),
      within.read.find(lastRef),
    ]);
    return warning?.key === last?.key ? null : warning;
  }

  // Nearly always there is none, and then nothing need be locked.
  if (!(await findNew(scope))) return;
  await transact(scope, async transaction => {
    const warning = await findNew(transaction);
    if (!warning) return;
    const {kind, body, key} = warning;
    const recipients = (await transaction.read.team()).filter(
      member =>
        member.userId &&
        (can(member, 'ownSalon') || can(member, 'manageSettings')),
    );
    transaction.tx.set(lastRef, {key});
    postToInbox(transaction, recipients, {
      kind,
      body,
      title: t(`titles.${kind}`),
    });
  });
}

/** Each warning is given once a month, and again if the allowance changes. */
export const warnOfAllowance = (scope: SalonScope) =>
  warnOnce(scope, 'lastWarning', async within => {
    const usage = await readUsage(within);
    const kind = allowanceWarning(usage);
    if (!kind) return null;
    const key = [thisMonth(within), kind, usage.allowance].join();
    return {kind, key, body: t(kind, mapValues(usage, formatNumber))};
  });

/** Once a day: without codes, nobody can book online. */
export const warnOfCodeCap = (scope: SalonScope) =>
  warnOnce(scope, 'lastCodeWarning', ({context}) => ({
    kind: 'codes_capped',
    key: toLocal(context.clock()).date,
    body: t('codes_capped'),
  }));
