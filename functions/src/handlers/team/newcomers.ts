import type {Contact} from '../../../../src/domain/contacts';
import {asAlreadyCreated} from '../../../../src/domain/model/record';
import type {Staff} from '../../../../src/domain/model/staff';
import type {CheckedInput} from '../../../../src/domain/operations';
import {refuse} from '../../../../src/domain/refusal';
import {withInvitation} from '../../../../src/domain/team/changes';
import {
  invitedContact,
  logInState,
} from '../../../../src/domain/team/invitations';
import {leastUsedColor, newMember} from '../../../../src/domain/team/members';
import {DAY_MS, HOUR_MS} from '../../../../src/domain/time';
import {throttle} from '../../data/limits';
import {demandInTeam, saveMember} from '../../data/members';
import {type SalonScope, transact} from '../../data/salonScope';
import type {Handler, MemberCall} from '../../gate/calls';
import {sendNow} from '../../messaging/sendNow';
import {translate} from '../../translate';

type Invitation = CheckedInput<'staff.invite'>;

const MAX_MEMBERS = 50;
const LIMIT_PER_CONTACT = {max: 5, windowMs: HOUR_MS};
const LIMIT_PER_SALON = {max: 100, windowMs: DAY_MS};

const t = translate('team');

async function newcomer(
  {context, data, read}: SalonScope,
  {id, name, hasColumn}: CheckedInput<'staff.add'>,
  status: Staff['status'],
): Promise<Staff> {
  const [salon, team, services] = await Promise.all([
    read.salon(),
    read.team(),
    read.list(data.services),
  ]);
  if (team.length >= MAX_MEMBERS) refuse('team_full');
  return {
    ...newMember({id, name, role: 'staff'}, salon, context.clock()),
    status,
    hasColumn: hasColumn ?? true,
    color: leastUsedColor(team),
    serviceIds: services.map(service => service.id),
  };
}

async function planInvitation(
  scope: SalonScope,
  actor: Staff,
  input: Invitation,
) {
  const {context, data, read} = scope;
  const [stored, team] = await Promise.all([
    read.find(data.staff.doc(input.id)),
    read.team(),
  ]);
  const before = stored ?? (await newcomer(scope, input, 'invited'));
  demandInTeam(before);
  const now = context.clock();
  return {before, after: withInvitation(before, input, {actor, team, now})};
}

async function send({context, salonId, read}: SalonScope, to: Contact) {
  const key = ['invitation', salonId];
  await throttle(context, {key: [...key, to], ...LIMIT_PER_CONTACT});
  await throttle(context, {key, ...LIMIT_PER_SALON});

  const salon = (await read.salon()).name;
  const link = `${context.settings().publicUrl}/app/`;
  await sendNow(context, {
    to,
    subject: t('invitation.subject', {salon}),
    text: t('invitation.text', {salon, link}),
    purpose: 'invitation',
    salonId,
  });
}

/** Sends before it saves, so that nobody shows as invited who was not. */
async function sendAndSave(input: Invitation, call: MemberCall) {
  await planInvitation(call, call.member, input);
  await send(call, input.contact);
  return transact(call, async transaction => {
    const plan = await planInvitation(transaction, call.member, input);
    return {member: saveMember(transaction, plan.before, plan.after)};
  });
}

export const invite: Handler<'staff.invite'> = async (input, call) => {
  const member = await call.read.find(call.data.staff.doc(input.id));
  const isRetry =
    member?.name === input.name &&
    member.role === input.role &&
    invitedContact(member) === input.contact &&
    logInState(member, call.context.clock()) === 'invited';
  return isRetry ? {member} : sendAndSave(input, call);
};

export const resendInvitation: Handler<'staff.resendInvitation'> = async (
  {id},
  call,
) => {
  const member = await call.read.member(id);
  const {name, role} = member;
  if (member.userId || role === 'owner') refuse('already_joined');
  const contact = invitedContact(member) ?? refuse('not_invited');
  return sendAndSave({id, name, role, contact}, call);
};

export const addWithoutLogIn: Handler<'staff.add'> = (input, call) =>
  transact(call, async transaction => {
    const {data, read} = transaction;
    const retried = await read.find(data.staff.doc(input.id));
    if (retried) return {member: asAlreadyCreated(retried, {name: input.name})};
    const member = await newcomer(transaction, input, 'active');
    return {member: saveMember(transaction, member, member)};
  });
