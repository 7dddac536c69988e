import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, spacing} from '../../config/tokens';
import {countSegments} from '../../domain/messages/sms';
import {guestText} from '../../domain/messages/texts';
import type {GuestMessageKind} from '../../domain/model/notification';
import {addDays} from '../../domain/time';
import {useSalon} from '../../hooks/salon/useSalon';
import {useToday} from '../../hooks/useNow';
import {themedStyles} from '../../hooks/useTheme';
import {useSalonStore} from '../../store/salonStore';
import {Card} from '../common/Card';
import {Row} from '../common/Row';
import {RowText} from '../common/RowText';
import {Tag} from '../common/Tag';
import {Text} from '../common/Text';

/** As long as a real one, so that the cost shown is the real cost. */
const SAMPLE_LINK = 'f/Xk3vR9mTq2LbW7sA';

type Props = {kind: GuestMessageKind};

export function TextPreviewCard({kind}: Props) {
  const {t} = useTranslation('messages');
  const styles = useStyles();
  const salon = useSalon();
  const link = useSalonStore(({publicUrl}) => `${publicUrl}/${SAMPLE_LINK}`);
  const booking = {date: addDays(useToday(), 1), time: '10:30'};
  const text = guestText(t, {kind, occurrences: 1}, {salon, booking, link});
  const segments = countSegments(text);
  return (
    <Card>
      <Row>
        <RowText title={t(`kinds.${kind}`)} />
        <Tag
          label={t('previews.cost', {segments})}
          tone={segments > 1 ? 'warning' : 'accent'}
        />
      </Row>
      <View style={styles.bubble}>
        <Text>{text}</Text>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({colors}) => ({
  bubble: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.compact,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.card,
  },
}));
