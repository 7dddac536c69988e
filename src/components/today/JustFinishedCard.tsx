import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, shadows, sizes, spacing} from '../../config/tokens';
import {formatHuf} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import {useBookingStatus} from '../../hooks/useBookingStatus';
import {useShortName} from '../../hooks/useGuestName';
import {themedStyles} from '../../hooks/useTheme';
import {AfterVisitButtons} from '../booking/AfterVisitButtons';
import {PaymentChips} from '../booking/PaymentChips';
import {IconButton} from '../common/IconButton';
import {IconDisc} from '../common/IconDisc';
import {Row} from '../common/Row';
import {Text} from '../common/Text';

type Props = {booking: Booking; onClose: () => void};

/** Keeps the guest at the till under the thumb, without blocking the day. */
export function JustFinishedCard({booking, onClose}: Props) {
  const {t} = useTranslation(['today', 'common']);
  const styles = useStyles();
  const name = useShortName(booking);
  const {setPayment} = useBookingStatus();
  return (
    <View role="group" aria-label={t('justFinished')} style={styles.card}>
      <Row style={styles.head}>
        <IconDisc icon="check-all" size={32} />
        <Text variant="name" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="figure">{formatHuf(booking.totalPriceHuf)}</Text>
        <IconButton icon="close" label={t('common:close')} onPress={onClose} />
      </Row>
      <PaymentChips
        value={booking.payment}
        onChange={payment => setPayment(booking, payment)}
      />
      <Row wrap>
        <AfterVisitButtons booking={booking} />
      </Row>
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
  head: {marginVertical: -spacing.xs, marginRight: -spacing.sm},
  name: {flex: 1},
}));
