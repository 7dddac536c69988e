import {useTranslation} from 'react-i18next';
import type {Service} from '../../domain/model/service';
import {useServiceArchive} from '../../hooks/useServiceArchive';
import {Button} from '../common/Button';

type Props = {service: Service; onArchived: () => void};

export function ArchiveButton({service, onArchived}: Props) {
  const {t} = useTranslation('services');
  const {archive} = useServiceArchive(service);
  return (
    <Button
      variant="secondary"
      tone="neutral"
      icon="archive-outline"
      label={t('archive.action')}
      loading={archive.isBusy}
      onPress={() => archive.run(undefined, {onSuccess: onArchived})}
    />
  );
}
