import {useTranslation} from 'react-i18next';
import {formatDuration} from '../../domain/format';
import type {Service} from '../../domain/model/service';
import {useServiceArchive} from '../../hooks/services/useServiceArchive';
import {useAction} from '../../hooks/useAction';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {ListRow} from '../common/ListRow';

type Props = {service: Service};

export function ArchivedServiceCard({service}: Props) {
  const {t} = useTranslation('services');
  const restore = useAction(useServiceArchive(service).restore);
  return (
    <Card compact tone="neutral">
      <ListRow
        title={service.name}
        hint={formatDuration(service.durationMin)}
        trailing={
          <Button
            variant="quiet"
            icon="restore"
            label={t('archive.restore')}
            aria-label={t('archive.restoreNamed', {name: service.name})}
            loading={restore.isBusy}
            onPress={restore.run}
          />
        }
      />
    </Card>
  );
}
