import {useTranslation} from 'react-i18next';
import type {SeriesScope} from '../../hooks/bookingForm/useSaveBooking';
import {ListRow} from '../common/ListRow';
import {Sheet} from '../common/Sheet';

type Props = {onAnswer: (scope: SeriesScope | null) => void};

export function SeriesScopeSheet({onAnswer}: Props) {
  const {t} = useTranslation(['bookingForm', 'booking']);
  return (
    <Sheet
      title={t('scope.title')}
      subtitle={t('scope.subtitle')}
      onClose={() => onAnswer(null)}>
      <ListRow
        icon="calendar-today"
        title={t('scope.one')}
        onPress={() => onAnswer('one')}
      />
      <ListRow
        icon="repeat"
        title={t('booking:callOff.following')}
        hint={t('scope.followingHint')}
        onPress={() => onAnswer('following')}
      />
    </Sheet>
  );
}
