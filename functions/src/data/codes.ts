import {randomInt} from 'node:crypto';

import type {Contact} from '../../../src/domain/contacts';
import {CODE_LENGTH} from '../../../src/domain/operations/auth';
import {type RefusalCode, refuse} from '../../../src/domain/refusal';
import {MINUTE_MS} from '../../../src/domain/time';
import type {Context} from '../context';
import {keyedDigest} from '../digest';
import {rootData} from './collections';

const LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS = 5;

/** A code signs its contact in, or with a salon lets her book there. */
export type CodeScope = {contact: Contact; salonId: string | null};

const codeRef = (context: Context, {contact, salonId}: CodeScope) =>
  rootData(context.db).codes.doc(keyedDigest(context, contact, salonId));

const hashOf = (context: Context, scope: CodeScope, code: string) =>
  keyedDigest(context, scope.contact, scope.salonId, code);

/** A new code, which replaces the scope's earlier one. */
export async function issueCode(context: Context, scope: CodeScope) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = context.clock() + LIFETIME_MS;
  await codeRef(context, scope).set({
    hash: hashOf(context, scope, code),
    attempts: 0,
    expiresAt,
    purgeAt: expiresAt,
  });
  return code;
}

/** Uses the code up, or refuses. */
export async function redeemCode(
  context: Context,
  scope: CodeScope,
  code: string,
) {
  const ref = codeRef(context, scope);
  // Refusing inside the transaction would roll the counted attempt back.
  const problem = await context.db.runTransaction(
    async (tx): Promise<RefusalCode | null> => {
      const stored = (await tx.get(ref)).data();
      if (!stored || stored.expiresAt <= context.clock()) return 'code_expired';
      if (stored.attempts >= MAX_ATTEMPTS) return 'code_locked';
      if (stored.hash === hashOf(context, scope, code)) {
        tx.delete(ref);
        return null;
      }
      const attempts = stored.attempts + 1;
      tx.set(ref, {...stored, attempts});
      return attempts < MAX_ATTEMPTS ? 'code_wrong' : 'code_locked';
    },
  );
  if (problem) refuse(problem, {field: 'code'});
}
