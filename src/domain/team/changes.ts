import {compact, difference} from 'es-toolkit';

import {type Contact, contactFields} from '../contacts';
import type {Staff} from '../model/staff';
import {refuse} from '../refusal';
import type {Instant} from '../salonClock';
import {NO_ACCESS} from './access';
import {
  demandOwnContact,
  INVITATION_LIFETIME_MS,
  invitedAccess,
  invitedContact,
} from './invitations';

type Details = Partial<
  Pick<Staff, 'name' | 'phone' | 'email' | 'color' | 'hasColumn'>
>;

export type Invitee = Pick<Staff, 'name' | 'role'> & {contact: Contact};
export type Offer = Staff['ownTerms'][number] & {offered: boolean};

/** Her status stays, so that one who already works remains bookable. */
export function withInvitation(
  member: Staff,
  invitee: Invitee,
  {actor, team, now}: {actor: Staff; team: readonly Staff[]; now: Instant},
): Staff {
  const access = invitedAccess(actor, member, invitee);
  demandOwnContact(member, team, invitee.contact, 'contact');
  return {
    ...member,
    ...access,
    ...contactFields(invitee.contact),
    name: invitee.name,
    invitationExpiresAt: now + INVITATION_LIFETIME_MS,
  };
}

/** Her name stays for the bookings that she had. */
export function removed(member: Staff): Staff {
  if (member.role === 'owner') refuse('one_owner');
  return {
    ...member,
    ...NO_ACCESS,
    ...contactFields(null),
    status: 'removed',
    userId: null,
    invitationExpiresAt: null,
  };
}

/** As she was before it: not in the team, or in it with no log-in. */
export function withoutInvitation(member: Staff): Staff {
  if (member.userId) refuse('already_joined');
  return member.status === 'invited'
    ? removed(member)
    : {...member, invitationExpiresAt: null};
}

/** A contact here is only for calling her: it never decides who can sign in. */
export function withDetails(
  member: Staff,
  details: Details,
  team: readonly Staff[],
): Staff {
  const after = {...member, ...details};
  if (after.phone === member.phone && after.email === member.email) {
    return after;
  }
  if (invitedContact(member)) refuse('invitation_open');
  for (const contact of compact([after.phone, after.email])) {
    demandOwnContact(member, team, contact);
  }
  return after;
}

export const offerOf = (member: Staff, serviceId: string): Offer => ({
  serviceId,
  offered: member.serviceIds.includes(serviceId),
  durationMin: null,
  priceHuf: null,
  ...member.ownTerms.find(terms => terms.serviceId === serviceId),
});

export const hasOwnTerms = ({durationMin, priceHuf}: Offer) =>
  durationMin !== null || priceHuf !== null;

/** Services that are not named, archived or added meanwhile, stay as they are. */
export function withOffers(member: Staff, offers: readonly Offer[]): Staff {
  const named = offers.map(({serviceId}) => serviceId);
  const offered = [
    ...difference(member.serviceIds, named).map(id => offerOf(member, id)),
    ...offers.filter(offer => offer.offered),
  ];
  return {
    ...member,
    serviceIds: offered.map(({serviceId}) => serviceId),
    ownTerms: offered
      .filter(hasOwnTerms)
      .map(({serviceId, durationMin, priceHuf}) => ({
        serviceId,
        durationMin,
        priceHuf,
      })),
  };
}
