import {useTranslation} from 'react-i18next';
import type {ClientPhoto} from '../../domain/model/client';
import type {ClientHistory} from '../../hooks/clients/useClientHistory';
import {useCan} from '../../hooks/team/useTeam';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {LoadFailure} from '../common/LoadFailure';
import {Section} from '../common/Section';
import {Skeleton} from '../common/Skeleton';
import {TreatmentCard} from './TreatmentCard';

type Props = {
  history: ClientHistory;
  photos: readonly ClientPhoto[];
  onOpenPhoto: (id: string) => void;
};

export function Treatments({history, photos, onOpenPhoto}: Props) {
  const {t} = useTranslation('clients');
  const seesAll = useCan('seeAllBookings');
  const {bookings, isLoading, failure, retry, hasMore, showMore} = history;
  return (
    <Section
      title={t('history.title')}
      hint={seesAll ? undefined : t('history.ownPart')}>
      {bookings.map(booking => (
        <TreatmentCard
          key={booking.id}
          booking={booking}
          photos={photos.filter(({bookingId}) => bookingId === booking.id)}
          onOpenPhoto={onOpenPhoto}
        />
      ))}
      {isLoading && <Skeleton rows={1} />}
      <LoadFailure
        title={t('history.missing')}
        failure={failure}
        retry={retry}
      />
      {hasMore && (
        <Button
          variant="quiet"
          icon="chevron-down"
          label={t('history.more')}
          onPress={showMore}
        />
      )}
      {bookings.length === 0 && !isLoading && !failure && (
        <Card compact tone="neutral">
          <ListRow
            icon="history"
            tone="neutral"
            title={t('history.empty')}
            hint={t('history.emptyHint')}
          />
        </Card>
      )}
    </Section>
  );
}
