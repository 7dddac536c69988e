import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Client} from '../../domain/model/client';
import {useDeleteClient} from '../../hooks/clients/useDeleteClient';
import {useExportClient} from '../../hooks/clients/useExportClient';
import {useCan} from '../../hooks/team/useTeam';
import {Banner} from '../common/Banner';
import {ListRow} from '../common/ListRow';
import {Sheet} from '../common/Sheet';

type Props = {client: Client; onClose: () => void};

export function CardMenuSheet({client, onClose}: Props) {
  const {t} = useTranslation('clients');
  const navigation = useNavigation();
  const seesWholeRecord = useCan('seeAllBookings');
  const exporting = useExportClient(client, onClose);
  const deleting = useDeleteClient(client, () => {
    if (navigation.isFocused()) navigation.goBack();
  });

  function merge() {
    onClose();
    navigation.navigate('ClientMerge', {clientId: client.id});
  }

  return (
    <Sheet title={client.fullName} onClose={onClose}>
      {exporting.isBusy || deleting.isBusy ? (
        <Banner
          icon="timer-sand"
          title={t(deleting.isBusy ? 'delete.busy' : 'export.busy')}
        />
      ) : (
        <>
          <ListRow
            icon="call-merge"
            title={t('merge.title')}
            hint={t('merge.hint')}
            onPress={merge}
          />
          {seesWholeRecord && (
            <ListRow
              icon="file-export-outline"
              tone="info"
              title={t('export.action')}
              hint={t('export.hint')}
              onPress={exporting.run}
            />
          )}
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('delete.action')}
            hint={t('delete.hint')}
            onPress={deleting.run}
          />
        </>
      )}
    </Sheet>
  );
}
