import {useTranslation} from 'react-i18next';
import {likelyDuplicates} from '../../domain/clients/search';
import {formatPhone, toE164} from '../../domain/phones';
import {useClientDirectory} from '../../hooks/useClientSearch';
import {Avatar} from '../common/Avatar';
import {Card} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Text} from '../common/Text';

const MOST_SHOWN = 3;

type Props = {
  /** The new card, as it is being typed. */
  draft: {id: string; fullName: string; phone: string | null};
  onOpen: (clientId: string) => void;
};

export function DuplicateNotice({draft, onOpen}: Props) {
  const {t} = useTranslation('clients');
  const twins = likelyDuplicates(useClientDirectory(), {
    ...draft,
    phone: toE164(draft.phone ?? ''),
  })
    .filter(({id}) => id !== draft.id)
    .slice(0, MOST_SHOWN);
  if (twins.length === 0) return null;
  return (
    <Card compact tone="warning">
      <Text variant="strong" tone="warning" role="status">
        {t('duplicate.title')}
      </Text>
      {twins.map(({id, fullName, phone}) => (
        <ListRow
          key={id}
          leading={<Avatar name={fullName} size={36} />}
          title={fullName}
          hint={phone ? formatPhone(phone) : t('noPhone')}
          onPress={() => onOpen(id)}
        />
      ))}
    </Card>
  );
}
