import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, spacing} from '../../config/tokens';
import {serviceNamesOf} from '../../domain/diary/describe';
import {formatDate, formatHuf} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import type {ClientPhoto} from '../../domain/model/client';
import {useToday} from '../../hooks/useNow';
import {themedStyles} from '../../hooks/useTheme';
import {timeSince} from '../../utils/cardTexts';
import {MemberLabel} from '../booking/MemberLabel';
import {statusLook} from '../booking/statusLook';
import {Card} from '../common/Card';
import {IconLine} from '../common/IconLine';
import {Row} from '../common/Row';
import {RowText} from '../common/RowText';
import {Tag} from '../common/Tag';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {Thumbnail} from './Thumbnail';

type Props = {
  booking: Booking;
  photos: readonly ClientPhoto[];
  onOpenPhoto: (id: string) => void;
};

export function TreatmentCard({booking, photos, onOpenPhoto}: Props) {
  const {t} = useTranslation('clients');
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const {id, date, status, formula} = booking;
  const isDone = status === 'done';
  return (
    <Card
      compact
      tone={isDone ? 'accent' : 'danger'}
      testID={`treatment-${id}`}
      contentStyle={styles.content}>
      <Touchable
        style={styles.target}
        onPress={() => navigation.navigate('BookingDetail', {bookingId: id})}>
        <Row align="flex-start">
          <RowText
            variant="heading"
            title={serviceNamesOf(booking)}
            hint={`${formatDate(date, 'date')} · ${timeSince(date, today)}`}
          />
          {isDone ? (
            <Text variant="heading">{formatHuf(booking.totalPriceHuf)}</Text>
          ) : (
            <Tag {...statusLook(status)} />
          )}
        </Row>
        <MemberLabel staffId={booking.staffId} />
        {formula ? (
          <View style={styles.formula}>
            <Text variant="caption" tone="accent">
              {t('history.formula')}
            </Text>
            <Text>{formula}</Text>
          </View>
        ) : null}
        <IconLine icon="note-text-outline" text={booking.note} />
      </Touchable>
      {photos.length > 0 && (
        <Row wrap style={styles.photos}>
          {photos.map(photo => (
            <View key={photo.id} style={styles.photo}>
              <Thumbnail photo={photo} onOpen={onOpenPhoto} />
            </View>
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({colors}) => ({
  content: {gap: 0, padding: 0},
  target: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.compact,
    outlineOffset: -2,
  },
  formula: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  photos: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  photo: {width: 64},
}));
