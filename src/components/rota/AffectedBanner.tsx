import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAffectedBookings} from '../../hooks/team/useAffectedBookings';
import {Banner} from '../common/Banner';

/** The way back to bookings that were left for later. */
export function AffectedBanner() {
  const {t} = useTranslation('rota', {keyPrefix: 'affected'});
  const navigation = useNavigation();
  const total = useAffectedBookings().affected.length;
  if (total === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="calendar-alert"
      title={t('banner', {total})}
      action={{
        label: t('review'),
        onPress: () => navigation.navigate('AffectedBookings'),
      }}
    />
  );
}
