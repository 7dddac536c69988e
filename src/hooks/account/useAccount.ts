import {useTranslation} from 'react-i18next';
import {accountApi} from '../../services/api/accountApi';
import {signInApi} from '../../services/api/signInApi';
import {signOut} from '../../store/sessionStore';
import {showToast} from '../../utils/toast';
import {useConfirmedAction} from '../useAction';

export async function deleteAccount(confirmation: string | null) {
  await accountApi.delete({confirmation});
  await signOut();
}

export function useSignOut() {
  const {t} = useTranslation('account', {keyPrefix: 'signOut'});
  return useConfirmedAction(
    {
      icon: 'logout',
      title: t('title'),
      message: t('message'),
      confirmLabel: t('action'),
    },
    signOut,
  );
}

export function useLeaveSalon(salonId: string) {
  const {t} = useTranslation('account', {keyPrefix: 'leave'});
  return useConfirmedAction(
    {
      icon: 'door-open',
      tone: 'danger',
      title: t('title'),
      message: t('message'),
      confirmLabel: t('confirm'),
    },
    async () => {
      await accountApi.leave({salonId});
      await signInApi.refresh();
      showToast({text: t('done')});
    },
  );
}

/** For anyone but an owner, who has more to confirm. */
export function useDeleteAccount(message: string) {
  const {t} = useTranslation(['account', 'common']);
  return useConfirmedAction(
    {
      icon: 'account-remove-outline',
      tone: 'danger',
      title: t('delete.title'),
      message,
      confirmLabel: t('common:delete'),
    },
    async () => {
      await deleteAccount(null);
      showToast({text: t('delete.done')});
    },
  );
}
