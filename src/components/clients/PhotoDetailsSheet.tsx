import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../domain/model/booking';
import type {ClientPhoto} from '../../domain/model/client';
import {photoDetails} from '../../domain/operations/photos';
import {isRefusal} from '../../domain/refusal';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {photoActions} from '../../store/photoStore';
import {FormSheet} from '../common/FormSheet';
import {FormTextField} from '../common/FormTextField';
import {useFormField} from '../common/useFormField';
import {TreatmentField} from './TreatmentField';

type Props = {
  photo: ClientPhoto;
  treatments: readonly Booking[];
  onClose: () => void;
};

export function PhotoDetailsSheet({photo, treatments, onClose}: Props) {
  const {t} = useTranslation('clients');
  const {id, clientId, caption, bookingId} = photo;
  const [opened] = useState({caption, bookingId});
  const isWarned = useRef(false);

  const form = useCheckedForm(photoDetails, opened, async details => {
    const seen = isWarned.current ? {caption, bookingId} : opened;
    await photoActions
      .update({id, clientId, ...details, seen})
      .catch((error: unknown) => {
        isWarned.current = isRefusal(error, 'photo_changed');
        throw error;
      });
    onClose();
  });
  const {control, submit} = form;
  const {value, onChange} = useFormField(control, 'bookingId');

  return (
    <FormSheet title={t('photos.details')} form={form} onClose={onClose}>
      <FormTextField
        autoFocus
        control={control}
        name="caption"
        label={t('photos.caption')}
        placeholder={t('photos.captionExample')}
        hint={
          caption === opened.caption
            ? undefined
            : t('photos.theirCaption', {caption})
        }
        onSubmit={submit}
      />
      {treatments.length > 0 && (
        <TreatmentField
          treatments={treatments}
          value={value}
          onChange={onChange}
        />
      )}
    </FormSheet>
  );
}
