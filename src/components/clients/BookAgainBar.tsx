import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../domain/model/booking';
import type {Client} from '../../domain/model/client';
import {preferredMember} from '../../domain/team/members';
import {useColumns, useMe} from '../../hooks/team/useTeam';
import {useLayout} from '../../hooks/useLayout';
import {Button} from '../common/Button';
import {Row} from '../common/Row';
import {FreeTimesSheet} from './FreeTimesSheet';

type Props = {client: Client; lastTreatment: Booking | undefined};

export function BookAgainBar({client, lastTreatment}: Props) {
  const {t} = useTranslation(['clients', 'common']);
  const navigation = useNavigation();
  const {isDesk} = useLayout();
  const me = useMe();
  const columns = useColumns();
  const [isOffering, setOffering] = useState(false);
  const member = preferredMember(columns, lastTreatment?.staffId, me.id);
  const serviceIds = lastTreatment?.services.map(line => line.serviceId) ?? [];

  return (
    <Row justify="flex-end">
      {member && (
        <Button
          grow={!isDesk}
          variant="secondary"
          label={t('offer.title')}
          onPress={() => setOffering(true)}
        />
      )}
      <Button
        grow={!isDesk}
        icon="calendar-plus"
        label={t(lastTreatment ? 'card.bookAgain' : 'common:newBooking')}
        onPress={() =>
          navigation.navigate('BookingForm', {
            clientId: client.id,
            serviceIds: serviceIds.join(),
            staffId: member?.id,
          })
        }
      />
      {isOffering && member && (
        <FreeTimesSheet
          phone={client.phone}
          usualMember={member}
          usualServiceIds={serviceIds}
          onClose={() => setOffering(false)}
        />
      )}
    </Row>
  );
}
