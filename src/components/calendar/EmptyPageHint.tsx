import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, spacing} from '../../config/tokens';
import type {Column} from '../../domain/calendar/columns';
import {themedStyles} from '../../hooks/useTheme';
import {Icon} from '../common/Icon';
import {Row} from '../common/Row';
import {Text} from '../common/Text';

type Props = {columns: readonly Column[]};

/** Lies over a working page that has nothing on it, and lets taps through. */
export function EmptyPageHint({columns}: Props) {
  const {t} = useTranslation('calendar');
  const styles = useStyles();
  const isBlank = columns.every(
    ({bookings, away}) => bookings.length + away.length === 0,
  );
  const isWorked = columns.some(({working}) => working.length > 0);
  if (!isBlank || !isWorked) return null;
  return (
    <View style={styles.layer}>
      <Row style={styles.hint}>
        <Icon name="gesture-tap" tone="accent" />
        <Text variant="strong" tone="accent" style={styles.text}>
          {t('empty')}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({tones}) => ({
  layer: {
    position: 'absolute',
    top: '40%',
    left: spacing.xxl + spacing.lg,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hint: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: tones.accent.tint,
  },
  text: {flexShrink: 1},
}));
