import type {teamOperations} from '../../../../src/domain/operations/team';
import {workingHoursInput} from '../../../../src/domain/operations/workingHours';
import {demand} from '../../../../src/domain/permissions';
import {rotaFollowing} from '../../../../src/domain/setup/openingWeek';
import {canEditMember, changedAccess} from '../../../../src/domain/team/access';
import {
  withDetails,
  withOffers,
  withoutInvitation,
} from '../../../../src/domain/team/changes';
import {changeMember, removeMember} from '../../data/members';
import type {Handlers} from '../../gate/calls';
import {checked} from '../../gate/input';
import {editMember} from './editMember';
import {addWithoutLogIn, invite, resendInvitation} from './newcomers';

export const teamHandlers: Handlers<typeof teamOperations> = {
  'staff.invite': invite,
  'staff.resendInvitation': resendInvitation,
  'staff.add': addWithoutLogIn,

  'staff.withdrawInvitation': async ({id}, call) => ({
    member: await changeMember(call, id, withoutInvitation),
  }),

  async 'staff.remove'({id}, call) {
    demand(canEditMember(call.member, await call.read.member(id)));
    return {member: await removeMember(call, id)};
  },

  'staff.update': ({id, ...details}, call) =>
    editMember(call, id, async (member, {read}) =>
      withDetails(member, details, await read.team()),
    ),

  'staff.setAccess': ({id, ...change}, call) =>
    editMember(call, id, async (member, {read}) => ({
      ...member,
      // Read again, or she could hand back a flag while it is being taken.
      ...changedAccess(await read.member(call.member.id), member, change),
      // A device that was away must notice a right that has come and gone.
      viewVersion: member.viewVersion + 1,
    })),

  'staff.setServices': ({id, offers}, call) =>
    editMember(call, id, async (member, {read}) => {
      await read.services(offers.map(({serviceId}) => serviceId));
      return withOffers(member, offers);
    }),

  'staff.setHours': ({id, ...weeks}, call) =>
    editMember(call, id, async (member, {read}) => {
      const salon = await read.salon();
      // On a day that follows the salon, breaks have to fit the salon's hours.
      return {
        ...member,
        ...checked(workingHoursInput, rotaFollowing(weeks, salon.hours)),
      };
    }),
};
