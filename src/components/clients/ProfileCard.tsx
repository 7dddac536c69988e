import {compact} from 'es-toolkit';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {usualWeeks} from '../../domain/clients/habit';
import {isOverdue} from '../../domain/clients/segments';
import type {Client} from '../../domain/model/client';
import {useToday} from '../../hooks/useNow';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Row} from '../common/Row';
import {Tag} from '../common/Tag';
import {ClientFigures} from './ClientFigures';
import {ContactButtons} from './ContactButtons';
import {Identity} from './Identity';

type Props = {client: Client; onEdit: () => void};

function useTags(client: Client) {
  const {t} = useTranslation('clients');
  const today = useToday();
  const weeks = usualWeeks(client.visitDates) ?? 0;
  return compact<ComponentProps<typeof Tag> | false>([
    weeks > 0 && {
      tone: 'info',
      icon: 'autorenew',
      label: weeks === 1 ? t('card.weekly') : t('card.rhythm', {weeks}),
    },
    isOverdue(client, today) && {
      tone: 'warning',
      icon: 'clock-alert-outline',
      label: t('segments.overdue'),
    },
    !client.smsOptIn && {icon: 'message-off-outline', label: t('card.noSms')},
    client.barredOnline && {
      tone: 'danger',
      icon: 'cancel',
      label: t('fields.barredOnline'),
    },
  ]);
}

export function ProfileCard({client, onEdit}: Props) {
  const {t} = useTranslation('clients');
  const tags = useTags(client);
  return (
    <Card>
      <Identity client={client} />
      {tags.length > 0 && (
        <Row wrap>
          {tags.map(tag => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
      )}
      <ContactButtons client={client} />
      {!client.phone && (
        <Button
          compact
          variant="secondary"
          icon="phone-plus-outline"
          label={t('card.addPhone')}
          onPress={onEdit}
        />
      )}
      <ClientFigures client={client} />
    </Card>
  );
}
