import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, shadows, spacing} from '../../config/tokens';
import {useBottomInset} from '../../hooks/useContentPadding';
import {useLayout} from '../../hooks/useLayout';
import {themedStyles} from '../../hooks/useTheme';
import {type Action, Button} from '../common/Button';
import {IconButton} from '../common/IconButton';
import {Row} from '../common/Row';

type Props = {
  /** Whom a new booking is proposed for. */
  staffId: string | undefined;
  /** Floats above the buttons. */
  children?: ReactNode;
};

export function ActionDock({staffId, children}: Props) {
  const {t} = useTranslation(['today', 'common']);
  const styles = useStyles();
  const {isDesk} = useLayout();
  const navigation = useNavigation();
  const bottom = Math.max(useBottomInset(), spacing.md) + spacing.sm;
  const newBooking: Required<Action> = {
    icon: 'calendar-plus',
    label: t('common:newBooking'),
    onPress: () => navigation.navigate('BookingForm', {staffId}),
  };
  return (
    <View style={[styles.dock, {bottom}]}>
      {children}
      <Row wrap justify="flex-end">
        {isDesk ? (
          <Button {...newBooking} variant="secondary" style={styles.pill} />
        ) : (
          <View style={[styles.pill, styles.disc]}>
            <IconButton {...newBooking} tone="accent" />
          </View>
        )}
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
