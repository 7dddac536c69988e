import jwt from 'jsonwebtoken';
import {z} from 'zod';

import {refuse} from '../../../src/domain/refusal';
import type {Context} from '../context';
import {keyedDigest} from '../digest';

const LIFETIME_S = 30 * 60;

const guestClaims = z.object({sub: z.string()});

const signingKey = (context: Context) => keyedDigest(context, 'guest token');
const seconds = (context: Context) => Math.floor(context.clock() / 1000);

/** Ours and not Firebase's, whose sessions can be renewed for ever. */
export const signGuestToken = (
  context: Context,
  salonId: string,
  phone: string,
) =>
  jwt.sign({iat: seconds(context)}, signingKey(context), {
    audience: salonId,
    subject: phone,
    expiresIn: LIFETIME_S,
  });

/** The number that the token's holder has proved to this salon. */
export function verifiedPhone(
  context: Context,
  salonId: string,
  token: string,
): string {
  try {
    const claims = jwt.verify(token, signingKey(context), {
      algorithms: ['HS256'],
      audience: salonId,
      clockTimestamp: seconds(context),
    });
    return guestClaims.parse(claims).sub;
  } catch {
    refuse('unauthenticated');
  }
}
