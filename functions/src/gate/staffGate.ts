import {omit} from 'es-toolkit';

import {membership} from '../../../src/domain/model/staff';
import {type StaffOp, staffOperations} from '../../../src/domain/operations';
import {can, demand} from '../../../src/domain/permissions';
import {refuse} from '../../../src/domain/refusal';
import type {Context} from '../context';
import {rootData} from '../data/collections';
import {salonScope} from '../data/salonScope';
import {staffHandlers} from '../handlers';
import type {Request} from './callable';
import type {AccountCall, MemberCall} from './calls';
import {checked, openEnvelope} from './input';

type Auth = NonNullable<Request['auth']>;
type AnyHandler = (input: unknown, call: unknown) => Promise<unknown>;

async function asAccount(context: Context, {uid}: Auth): Promise<AccountCall> {
  const stored = await rootData(context.db).accounts.doc(uid).get();
  return {context, account: stored.data() ?? refuse('unauthenticated')};
}

/** The token only says where to look: it outlives a removal by an hour. */
async function asMember(context: Context, auth: Auth): Promise<MemberCall> {
  const claims = membership.safeParse(auth.token).data ?? refuse('forbidden');
  const scope = salonScope(context, claims.salonId);
  const stored = await scope.data.staff.doc(claims.staffId).get();
  const member = stored.data();
  demand(member?.status === 'active' && member.userId === auth.uid);
  return {...scope, member, databaseTime: stored.readTime.toMillis()};
}

/** The one gate: who is calling, may she, is the input right; then handle it. */
async function admit(
  context: Context,
  auth: Auth,
  {op, input}: {op: StaffOp; input: unknown},
) {
  const {access, input: schema} = staffOperations[op];
  // The compiler cannot tell that the schema and the handler share one `op`.
  const handle = staffHandlers[op] as AnyHandler;

  if (access === 'account') {
    return handle(checked(schema, input), await asAccount(context, auth));
  }
  const call = await asMember(context, auth);
  demand(can(call.member, access));
  return handle(checked(schema, input), call);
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
