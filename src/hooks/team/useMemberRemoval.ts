import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Staff} from '../../domain/model/staff';
import {teamActions} from '../../store/teamActions';
import {showToast} from '../../utils/toast';
import {useConfirmedAction} from '../useAction';
import {useScheduleChange} from './useScheduleChange';

/** Removes a member or withdraws her invitation, after asking. */
export function useMemberRemoval(
  {id, name, status}: Staff,
  way: 'remove' | 'withdrawInvitation',
) {
  const {t} = useTranslation('team');
  const navigation = useNavigation();
  const changeSchedule = useScheduleChange();
  const leavesTeam = way === 'remove' || status === 'invited';

  async function remove() {
    await teamActions[way]({id});
    showToast({text: t(`${way}.done`)});
    if (leavesTeam && navigation.isFocused()) navigation.goBack();
  }

  return useConfirmedAction(
    {
      title: t(`${way}.question`),
      message: t(leavesTeam ? 'remove.message' : 'withdrawInvitation.message', {
        name,
      }),
      confirmLabel: t(`${way}.confirm`),
      tone: 'danger',
      icon: 'account-remove-outline',
    },
    () => (leavesTeam ? changeSchedule({staffId: id}, remove) : remove()),
  );
}
