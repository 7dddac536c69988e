import {type Contact, isEmail} from '../../../src/domain/contacts';
import {authOperations} from '../../../src/domain/operations/auth';
import {refuse} from '../../../src/domain/refusal';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../src/domain/time';
import type {Context} from '../context';
import {openAccount, refreshClaims} from '../data/accounts';
import {type CodeScope, issueCode, redeemCode} from '../data/codes';
import {acceptInvitation} from '../data/invitations';
import {throttle} from '../data/limits';
import {scopeOfSlug} from '../data/slugs';
import type {Request} from '../gate/callable';
import {callerAddress} from '../gate/callerAddress';
import {signGuestToken} from '../gate/guestToken';
import {checked} from '../gate/input';
import {sendNow} from '../messaging/sendNow';
import {translate} from '../translate';

/** At five guesses a code, these also bound the guesses: a hundred a day. */
const LIMITS_PER_CONTACT = [
  {max: 5, windowMs: 15 * MINUTE_MS},
  {max: 20, windowMs: DAY_MS},
];

const t = translate('messages');

async function throttleCodes(
  context: Context,
  request: Request,
  scope: CodeScope,
) {
  await throttle(context, {
    key: ['caller', callerAddress(context, request.rawRequest)],
    max: context.settings().codesPerCallerHourly,
    windowMs: HOUR_MS,
  });
  const key = [scope.salonId ? 'guest' : 'account', scope.contact];
  for (const limit of LIMITS_PER_CONTACT) {
    await throttle(context, {key, ...limit});
  }
}

/** Never looks for an account, so its answer cannot reveal one. */
export async function requestCode(context: Context, request: Request) {
  const {contact, slug} = checked(
    authOperations.requestCode.input,
    request.data,
  );
  if (slug && isEmail(contact)) refuse('invalid_phone', {field: 'contact'});
  const salon = slug
    ? await (await scopeOfSlug(context, slug)).read.salon()
    : null;
  const scope = {contact, salonId: salon?.id ?? null};

  await throttleCodes(context, request, scope);
  const code = await issueCode(context, scope);
  const purpose = salon ? 'guestCode' : 'signInCode';
  await sendNow(context, {
    to: contact,
    subject: t('codeSubject'),
    text: t(purpose, {code, salon: salon?.name}),
    purpose,
    salonId: scope.salonId,
  });
}

async function signIn(context: Context, contact: Contact) {
  const account = await openAccount(context, contact);
  const invitation = await acceptInvitation(context, account);
  // Claims put into the token itself would outlive every later change to them.
  await refreshClaims(context, account.uid);
  return {token: await context.auth.createCustomToken(account.uid), invitation};
}

export async function verifyCode(context: Context, request: Request) {
  const {contact, code, slug} = checked(
    authOperations.verifyCode.input,
    request.data,
  );
  const salonId = slug ? (await scopeOfSlug(context, slug)).salonId : null;
  await redeemCode(context, {contact, salonId}, code);
  return salonId
    ? {token: signGuestToken(context, salonId, contact)}
    : signIn(context, contact);
}
