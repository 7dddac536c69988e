import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, shadows, sizes, spacing} from '../../config/tokens';
import {formatHuf} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import {useBookingStatus} from '../../hooks/booking/useBookingStatus';
import {useShortName} from '../../hooks/booking/useGuestName';
import {useClient} from '../../hooks/clients/useClient';
import {themedStyles} from '../../hooks/useTheme';
import {AfterVisitButtons} from '../booking/AfterVisitButtons';
import {PaymentChips} from '../booking/PaymentChips';
import {AddPhotoSheet} from '../clients/AddPhotoSheet';
import {IconButton} from '../common/IconButton';
import {Row} from '../common/Row';
import {RowText} from '../common/RowText';
import {Text} from '../common/Text';

type Props = {booking: Booking; onClose: () => void};

/** Payment and rebooking for the guest just finished, floating over the day. */
export function JustFinishedCard({booking, onClose}: Props) {
  const {t} = useTranslation(['today', 'clients', 'common']);
  const styles = useStyles();
  const name = useShortName(booking);
  const card = useClient(booking.clientId);
  const [isAddingPhoto, setAddingPhoto] = useState(false);
  const {setPayment} = useBookingStatus();
  return (
    <View role="group" aria-label={t('justFinished')} style={styles.card}>
      <Row gap="xs" style={styles.head}>
        <RowText variant="heading" title={name} />
        <Text variant="figure">{formatHuf(booking.totalPriceHuf)}</Text>
        {card && (
          <IconButton
            icon="camera-plus-outline"
            label={t('clients:photos.add')}
            onPress={() => setAddingPhoto(true)}
          />
        )}
        <IconButton icon="close" label={t('common:close')} onPress={onClose} />
      </Row>
      <PaymentChips
        value={booking.payment}
        onChange={payment => setPayment(booking, payment)}
      />
      <Row wrap>
        <AfterVisitButtons booking={booking} />
      </Row>
      {card && isAddingPhoto && (
        <AddPhotoSheet
          clientId={card.id}
          treatments={[booking]}
          onClose={() => setAddingPhoto(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, tones}) => ({
  card: {
    width: '100%',
    maxWidth: sizes.dialog,
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: tones.accent.fill,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: `${shadows.raised}, ${shadows.floating}`,
  },
  head: {
    marginVertical: -spacing.xs,
    marginLeft: spacing.xs,
    marginRight: -spacing.sm,
  },
}));
