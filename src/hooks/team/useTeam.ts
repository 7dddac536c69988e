import {sortBy} from 'es-toolkit';
import {useMemo} from 'react';
import {type Ability, can, canSeeColumn} from '../../domain/permissions';
import {takesBookings} from '../../domain/team/members';
import {useSalonStore} from '../../store/salonStore';
import {useSessionStore} from '../../store/sessionStore';

/** Also finds a removed member, whose name past bookings still show. */
export const useMember = (staffId: string | undefined) =>
  useSalonStore(({staff}) => (staffId ? staff.get(staffId) : undefined));

export function useMe() {
  const me = useMember(
    useSessionStore(({identity}) => identity?.membership?.staffId),
  );
  if (!me) throw new Error('This screen needs a synced salon.');
  return me;
}

export const useCan = (ability: Ability) => can(useMe(), ability);

/** Everyone but the removed, in the order they were added. */
export function useTeam() {
  const staff = useSalonStore(state => state.staff);
  return useMemo(
    () =>
      sortBy(
        [...staff.values()].filter(({status}) => status !== 'removed'),
        ['createdAt', 'id'],
      ),
    [staff],
  );
}

/** The members whose diaries the user may see and fill. */
export function useColumns() {
  const me = useMe();
  const team = useTeam();
  return useMemo(
    () => team.filter(each => takesBookings(each) && canSeeColumn(me, each.id)),
    [me, team],
  );
}
