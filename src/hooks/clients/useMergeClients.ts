import {useTranslation} from 'react-i18next';
import type {Client} from '../../domain/model/client';
import {clientsApi} from '../../services/api/clientsApi';
import {receive} from '../../store/salonStore';
import {showToast} from '../../utils/toast';
import {useConfirmedAction} from '../useAction';

type Pair = Record<'kept' | 'other', Client>;

export function useMergeClients(onMerged: (clientId: string) => void) {
  const {t} = useTranslation('clients');
  return useConfirmedAction<Pair>(
    ({kept}) => ({
      title: t('merge.confirmTitle'),
      message: t('merge.confirmMessage', {name: kept.fullName}),
      confirmLabel: t('merge.action'),
      tone: 'warning',
      icon: 'call-merge',
    }),
    async ({kept, other}) => {
      const {client, removed} = await clientsApi.merge({
        id: other.id,
        intoId: kept.id,
      });
      receive('clients', [client, removed]);
      showToast({text: t('merge.done')});
      onMerged(kept.id);
    },
  );
}
