import {useTranslation} from 'react-i18next';
import type {Client} from '../../domain/model/client';
import {reachOut} from '../../hooks/reachOut';
import {Button} from '../common/Button';
import {IconButton} from '../common/IconButton';
import {Row} from '../common/Row';

type Props = {client: Client};

const WAYS = [
  {way: 'call', field: 'phone', icon: 'phone'},
  {way: 'text', field: 'phone', icon: 'message-text-outline'},
  {way: 'mail', field: 'email', icon: 'email-outline'},
] as const;

export function ContactButtons({client}: Props) {
  const {t} = useTranslation('clients');
  if (!client.phone && !client.email) return null;
  return (
    <Row wrap>
      {WAYS.map(({way, field, icon}) => {
        const address = client[field];
        return address ? (
          <Button
            key={way}
            compact
            variant="secondary"
            icon={icon}
            label={t(`card.${way}`)}
            onPress={() => reachOut(way, address)}
            grow
          />
        ) : null;
      })}
    </Row>
  );
}

export function CallButton({client: {fullName, phone}}: Props) {
  const {t} = useTranslation('booking');
  return phone ? (
    <IconButton
      icon="phone"
      tone="accent"
      label={t('guest.callName', {name: fullName})}
      onPress={() => reachOut('call', phone)}
    />
  ) : null;
}
