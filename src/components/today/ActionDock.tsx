import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, shadows, spacing} from '../../config/tokens';
import {useBottomInset} from '../../hooks/useContentPadding';
import {themedStyles} from '../../hooks/useTheme';
import {Button} from '../common/Button';
import {IconButton} from '../common/IconButton';
import {Row} from '../common/Row';

type Props = {
  /** Whom a new booking is proposed for. */
  staffId: string | undefined;
  /** Floats above the buttons. */
  children?: ReactNode;
};

export function ActionDock({staffId, children}: Props) {
  const {t} = useTranslation('today');
  const styles = useStyles();
  const navigation = useNavigation();
  const bottom = Math.max(useBottomInset(), spacing.md) + spacing.sm;
  return (
    <View style={[styles.dock, {bottom}]}>
      {children}
      <Row wrap justify="flex-end">
        <View style={[styles.pill, styles.disc]}>
          <IconButton
            icon="calendar-plus"
            tone="accent"
            label={t('newBooking')}
            onPress={() => navigation.navigate('BookingForm', {staffId})}
          />
        </View>
        <Button
          icon="walk"
          label={t('walkIn')}
          style={styles.pill}
          onPress={() =>
            navigation.navigate('BookingForm', {mode: 'walkIn', staffId})
          }
        />
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  dock: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  pill: {
    borderRadius: radii.pill,
    boxShadow: `${shadows.raised}, ${shadows.floating}`,
  },
  disc: {padding: 3, backgroundColor: colors.card},
}));
