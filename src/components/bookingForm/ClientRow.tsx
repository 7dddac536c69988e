import {compact} from 'es-toolkit';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {Client} from '../../domain/model/client';
import {formatPhone} from '../../domain/phones';
import {Avatar} from '../common/Avatar';
import {ListRow} from '../common/ListRow';

type Props = {client: Client; onChoose: (clientId: string) => void};

/** What tells her from a namesake, and what is worth knowing before booking. */
export const clientFacts = (
  {phone, visitDates, noShows}: Client,
  t: TFunction<'bookingForm'>,
) =>
  compact([
    phone ? formatPhone(phone) : t('client.noPhone'),
    visitDates.length > 0 && t('client.visits', {number: visitDates.length}),
    noShows > 0 && t('client.noShows', {number: noShows}),
  ]).join(' · ');

export function ClientRow({client, onChoose}: Props) {
  const {t} = useTranslation('bookingForm');
  return (
    <ListRow
      title={client.fullName}
      hint={clientFacts(client, t)}
      leading={<Avatar name={client.fullName} size={36} />}
      onPress={() => onChoose(client.id)}
    />
  );
}
