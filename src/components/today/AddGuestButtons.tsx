import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, shadows} from '../../config/tokens';
import {useLayout} from '../../hooks/useLayout';
import {themedStyles} from '../../hooks/useTheme';
import {type Action, Button} from '../common/Button';
import {IconButton} from '../common/IconButton';
import {Row} from '../common/Row';

type Props = {
  /** Whom a new booking is proposed for. */
  staffId: string | undefined;
};

export function AddGuestButtons({staffId}: Props) {
  const {t} = useTranslation(['today', 'common']);
  const styles = useStyles();
  const {isDesk} = useLayout();
  const navigation = useNavigation();
  const newBooking: Required<Action> = {
    icon: 'calendar-plus',
    label: t('common:newBooking'),
    onPress: () => navigation.navigate('BookingForm', {staffId}),
  };
  return (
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
  );
}

const useStyles = themedStyles(({colors}) => ({
  pill: {
    borderRadius: radii.pill,
    boxShadow: `${shadows.raised}, ${shadows.floating}`,
  },
  disc: {padding: 3, backgroundColor: colors.card},
}));
