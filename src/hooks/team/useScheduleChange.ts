import {useNavigation} from '@react-navigation/native';
import type {OpeningHours} from '../../domain/model/salon';
import type {Staff} from '../../domain/model/staff';
import {canSeeColumn} from '../../domain/permissions';
import {toLocal} from '../../domain/salonClock';
import {
  affectedBookings,
  type AffectedScope,
  isNewlyAffected,
  type Staffing,
} from '../../domain/schedule/affected';
import {i18n} from '../../i18n';
import {bookingsApi} from '../../services/api/bookingsApi';
import {beyondWindow, staffingOf} from '../../store/comingBookings';
import {receiveFetched, useSalonStore} from '../../store/salonStore';
import {showToast} from '../../utils/toast';
import {useMe, useTeam} from './useTeam';

type Change = AffectedScope & {
  /** The salon's new opening hours, if they are what changes. */
  hours?: OpeningHours[];
};

async function touchesBookings(me: Staff, change: Change, before: Staffing) {
  const now = Date.now();
  const later = beyondWindow(toLocal(now).date);
  if (!change.to || change.to >= later.from) {
    await receiveFetched(bookingsApi.between(me, later));
  }
  const state = useSalonStore.getState();
  return affectedBookings(
    [...state.bookings.values()],
    staffingOf(state, change.hours),
    change,
    now,
  ).some(affected => isNewlyAffected(affected, before));
}

/**
 * Gives a function that runs `save`, a change to who works when, and then
 * opens the list of the bookings that it has left without their member.
 */
export function useScheduleChange() {
  const navigation = useNavigation();
  const me = useMe();
  const team = useTeam();

  return async (change: Change, save: () => Promise<unknown>) => {
    const {staffId, from, to} = change;
    const before = staffingOf(useSalonStore.getState());
    await save();

    const touched = staffId ? [staffId] : team.map(({id}) => id);
    if (!touched.every(id => canSeeColumn(me, id))) {
      showToast({text: i18n.t('rota:affected.unseen')});
    }
    // When it cannot be told, the list says so and offers another try.
    if (await touchesBookings(me, change, before).catch(() => true)) {
      navigation.navigate('AffectedBookings', {staffId, from, to});
    }
  };
}
