import {useTranslation} from 'react-i18next';
import type {Client} from '../domain/model/client';
import {clientsApi} from '../services/api/clientsApi';
import {receive} from '../store/salonStore';
import {showToast} from '../utils/toast';
import {useAction} from './useAction';
import {useConfirm} from './useConfirm';

type Pair = Record<'kept' | 'other', Client>;

export function useMergeClients(onMerged: (clientId: string) => void) {
  const {t} = useTranslation('clients');
  const confirm = useConfirm();
  const {run, isBusy} = useAction(async ({kept, other}: Pair) => {
    const {client, removed} = await clientsApi.merge({
      id: other.id,
      intoId: kept.id,
    });
    receive('clients', [client, removed]);
    showToast({text: t('merge.done')});
  });

  async function ask(pair: Pair) {
    const isSure = await confirm({
      title: t('merge.confirmTitle'),
      message: t('merge.confirmMessage', {name: pair.kept.fullName}),
      confirmLabel: t('merge.action'),
      tone: 'warning',
      icon: 'call-merge',
    });
    if (isSure) run(pair, {onSuccess: () => onMerged(pair.kept.id)});
  }

  return {ask, isBusy};
}
