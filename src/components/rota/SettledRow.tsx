import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {wouldText} from '../../domain/messages/wouldText';
import type {BookingChange} from '../../domain/model/booking';
import {useClient} from '../../hooks/clients/useClient';
import {reachOut} from '../../hooks/reachOut';
import {BookingRow} from '../booking/BookingRow';
import {Button} from '../common/Button';
import {IconLine} from '../common/IconLine';

type Props = {change: BookingChange};

/** A booking as it is now, with a call button if no text can tell its guest. */
export function SettledRow({change}: Props) {
  const {t} = useTranslation(['rota', 'booking']);
  const {after} = change;
  const card = useClient(after.clientId);
  const phone = card?.phone;
  const isTold = wouldText(change, card, after.updatedAt);

  return (
    <BookingRow
      showDate
      booking={after}
      actions={
        !isTold && (
          <>
            <View style={styles.warning}>
              <IconLine
                icon="message-off-outline"
                tone="warning"
                text={t('affected.noText')}
              />
            </View>
            {phone ? (
              <Button
                compact
                variant="secondary"
                icon="phone-outline"
                label={t('booking:guest.call')}
                onPress={() => reachOut('call', phone)}
              />
            ) : null}
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  warning: {flex: 1},
});
