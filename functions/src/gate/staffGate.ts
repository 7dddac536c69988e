import {omit} from 'es-toolkit';
import {LRUCache} from 'lru-cache';

import {membership, type Staff} from '../../../src/domain/model/staff';
import {type StaffOp, staffOperations} from '../../../src/domain/operations';
import {type Ability, can, demand} from '../../../src/domain/permissions';
import {refuse} from '../../../src/domain/refusal';
import type {Context} from '../context';
import {rootData} from '../data/collections';
import {salonScope} from '../data/salonScope';
import {transactInTurn} from '../data/turns';
import {staffHandlers} from '../handlers';
import type {Request} from './callable';
import type {AccountCall, DiaryHandler, MemberCall} from './calls';
import {checked, openEnvelope} from './input';

type Auth = NonNullable<Request['auth']>;
type Asked = {op: StaffOp; input: unknown};

// The compiler cannot tell that a schema and a handler share one `op`.
type AnyHandler<Call> = (input: unknown, call: Call) => Promise<unknown>;

async function admitAccount(context: Context, {uid}: Auth, {op, input}: Asked) {
  const handle = staffHandlers[op] as AnyHandler<AccountCall>;
  const valid = checked(staffOperations[op].input, input);
  const stored = await rootData(context.db).accounts.doc(uid).get();
  const account = stored.data() ?? refuse('unauthenticated');
  return handle(valid, {context, account});
}

/** Users whom this instance has found to be members no longer. */
const outsiders = new LRUCache<string, true>({max: 1000});

function entitled(member: Staff | undefined, {uid}: Auth, ability: Ability) {
  const isMember = member?.status === 'active' && member.userId === uid;
  if (isMember) outsiders.delete(uid);
  else outsiders.set(uid, true);
  demand(isMember);
  demand(can(member, ability));
  return member;
}

/** The token only says where to look: it outlives a removal by an hour. */
async function admitMember(
  context: Context,
  auth: Auth,
  {op, input}: Asked,
  ability: Ability,
) {
  const schema = staffOperations[op].input;
  const handler = staffHandlers[op] as
    AnyHandler<MemberCall> | DiaryHandler<StaffOp>;
  const claims = membership.safeParse(auth.token).data ?? refuse('forbidden');
  const scope = salonScope(context, claims.salonId);
  const record = scope.data.staff.doc(claims.staffId);

  if ('needs' in handler) {
    // Or she could keep the diary locked for as long as her token lasts.
    if (outsiders.has(auth.uid))
      entitled(await scope.read.stored(record), auth, ability);
    const valid = checked(schema, input);
    return transactInTurn(scope, async transaction => {
      const {data, read} = transaction;
      read.ahead(handler.needs(valid, data));
      const member = entitled(await read.stored(record), auth, ability);
      return handler.run(valid, {...transaction, member});
    });
  }
  const stored = await record.get();
  const member = entitled(stored.data(), auth, ability);
  const databaseTime = stored.readTime.toMillis();
  return handler(checked(schema, input), {...scope, member, databaseTime});
}

/** The one gate: no handler runs until the caller and her input have passed. */
function admit(context: Context, auth: Auth, asked: Asked) {
  const {access} = staffOperations[asked.op];
  return access === 'account'
    ? admitAccount(context, auth, asked)
    : admitMember(context, auth, asked, access);
}

const signedIn = ({auth}: Request) => auth ?? refuse('unauthenticated');

// Decoding an image takes more memory than the diary's instances have.
const lightOperations = omit(staffOperations, ['photo.add']);

export const routeStaffCall = (context: Context, request: Request) =>
  admit(
    context,
    signedIn(request),
    openEnvelope(lightOperations, request.data),
  );

export const routePhotoUpload = (context: Context, request: Request) =>
  admit(context, signedIn(request), {op: 'photo.add', input: request.data});
