import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../domain/model/booking';
import {useAddPhoto} from '../../hooks/clients/usePhotos';
import {useToday} from '../../hooks/useNow';
import {Button} from '../common/Button';
import {Sheet} from '../common/Sheet';
import {TreatmentField} from './TreatmentField';

type Props = {
  clientId: string;
  /** Those that it may belong to. Today's is chosen to begin with. */
  treatments: readonly Booking[];
  onClose: () => void;
};

// It stays open under the picker: iOS presents none from a modal that is closing.
export function AddPhotoSheet({clientId, treatments, onClose}: Props) {
  const {t} = useTranslation('clients');
  const today = useToday();
  const [bookingId, setBookingId] = useState(
    treatments.find(({date}) => date === today)?.id ?? null,
  );
  const {run} = useAddPhoto({clientId, bookingId}, onClose);
  return (
    <Sheet
      title={t('photos.add')}
      subtitle={t('photos.consent')}
      onClose={onClose}>
      {treatments.length > 0 && (
        <TreatmentField
          treatments={treatments}
          value={bookingId}
          onChange={setBookingId}
        />
      )}
      <Button
        icon="camera-outline"
        label={t('photos.camera')}
        onPress={() => run('camera')}
      />
      <Button
        variant="secondary"
        icon="image-multiple-outline"
        label={t('photos.library')}
        onPress={() => run('library')}
      />
    </Sheet>
  );
}
