import jwt from 'jsonwebtoken';
import {z} from 'zod';

import type {Context} from '../../functions/src/context';
import type {Request} from '../../functions/src/gate/callable';
import {routeGuestCall} from '../../functions/src/gate/guestGate';
import {routeStaffCall} from '../../functions/src/gate/staffGate';
import {requestCode, verifyCode} from '../../functions/src/handlers/signIn';
import type {InputOf, ResultOf, StaffOp} from '../../src/domain/operations';
import type {
  GuestInput,
  GuestOp,
  GuestResult,
} from '../../src/domain/operations/guest';
import type {Instant} from '../../src/domain/salonClock';
import {devContext} from '../functions/context';
import {codeIn, type Outgoing, standInSenders} from '../functions/standIns';

/** A member who can ask for any operation as of any moment. */
export type Actor = <Op extends StaffOp>(
  at: Instant,
  op: Op,
  input: InputOf<Op>,
) => Promise<ResultOf<Op>>;

const sent: Outgoing[] = [];

/** The real server with its clock stopped, and sending past the outbox. */
export const serverAt = (at: Instant): Context => ({
  ...devContext,
  ...standInSenders(message => sent.push(message)),
  clock: () => at,
});

/** As much of a request as the server reads. */
const request = (data: unknown, auth?: object) =>
  ({data, auth, rawRequest: {get: () => 'demo'}}) as unknown as Request;

export const lastCodeTo = (contact: string) =>
  codeIn(sent.filter(({to}) => to === contact).at(-1)?.text ?? '') ?? '';

export async function proveContact(
  at: Instant,
  contact: string,
  slug?: string,
) {
  await requestCode(serverAt(at), request({contact, slug}));
  const code = lastCodeTo(contact);
  return (await verifyCode(serverAt(at), request({contact, slug, code}))).token;
}

export async function signIn(at: Instant, contact: string): Promise<Actor> {
  const {uid} = z
    .object({uid: z.string()})
    .parse(jwt.decode(await proveContact(at, contact)));
  const {customClaims: token} = await devContext.auth.getUser(uid);
  return (async (when, op, input) =>
    routeStaffCall(
      serverAt(when),
      request({op, input}, {uid, token}),
    )) as Actor;
}

export const asGuest = <Op extends GuestOp>(
  at: Instant,
  op: Op,
  input: GuestInput<Op>,
) =>
  routeGuestCall(serverAt(at), request({op, input})) as Promise<
    GuestResult<Op>
  >;
