import {useTranslation} from 'react-i18next';
import type {Service} from '../../domain/model/service';
import {useServiceArchive} from '../../hooks/services/useServiceArchive';
import {useAction} from '../../hooks/useAction';
import {Button} from '../common/Button';

type Props = {service: Service; onArchived: () => void};

export function ArchiveButton({service, onArchived}: Props) {
  const {t} = useTranslation('services');
  const {archive} = useServiceArchive(service);
  const archiving = useAction(() => archive().then(onArchived));
  return (
    <Button
      variant="secondary"
      tone="neutral"
      icon="archive-outline"
      label={t('archive.action')}
      loading={archiving.isBusy}
      onPress={archiving.run}
    />
  );
}
