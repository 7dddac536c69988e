import {compact, upperFirst} from 'es-toolkit';
import type {Client} from '../../domain/model/client';
import {formatPhone} from '../../domain/phones';
import {i18n} from '../../i18n';
import {Avatar} from '../common/Avatar';
import {ListRow} from '../common/ListRow';

type Props = {client: Client; onChoose: (clientId: string) => void};

const t = i18n.getFixedT(null, 'clients');

/** What tells her from a namesake, and what is worth knowing before booking. */
export const clientFacts = ({phone, visitDates, noShows}: Client) =>
  compact([
    phone ? formatPhone(phone) : upperFirst(t('noPhone')),
    visitDates.length > 0 && t('list.visits', {n: visitDates.length}),
    noShows > 0 && t('list.noShows', {n: noShows}),
  ]).join(' · ');

export function ClientChoiceRow({client, onChoose}: Props) {
  return (
    <ListRow
      title={client.fullName}
      hint={clientFacts(client)}
      leading={<Avatar name={client.fullName} size={36} />}
      onPress={() => onChoose(client.id)}
    />
  );
}
