import {demand} from '../../../../src/domain/permissions';
import {canEditMember} from '../../../../src/domain/team/access';
import {
  changeMember,
  demandInTeam,
  type MemberChange,
} from '../../data/members';
import type {MemberCall} from '../../gate/calls';

/** Changes a member of the team, if the caller may edit her. */
export const editMember = async (
  call: MemberCall,
  staffId: string,
  change: MemberChange,
) => ({
  member: await changeMember(call, staffId, (member, transaction) => {
    demand(canEditMember(call.member, member));
    demandInTeam(member);
    return change(member, transaction);
  }),
});
