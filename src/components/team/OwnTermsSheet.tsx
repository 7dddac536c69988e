import {useTranslation} from 'react-i18next';
import {formatDuration, formatHuf} from '../../domain/format';
import type {Service} from '../../domain/model/service';
import {offerInput} from '../../domain/operations/team';
import type {Offer} from '../../domain/team/changes';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {FormNumberField} from '../common/FormNumberField';
import {FormSheet} from '../common/FormSheet';

type Props = {
  service: Service;
  offer: Offer;
  onDone: (offer: Offer) => void;
  onClose: () => void;
};

export function OwnTermsSheet({service, offer, onDone, onClose}: Props) {
  const {t} = useTranslation(['team', 'common']);
  const form = useCheckedForm(offerInput, offer, onDone);
  const {control, submit} = form;

  return (
    <FormSheet
      title={service.name}
      subtitle={t('services.ownHint')}
      form={form}
      button={{label: t('common:done')}}
      onClose={onClose}>
      <FormNumberField
        control={control}
        name="priceHuf"
        label={t('services.ownPrice')}
        hint={t('services.usual', {value: formatHuf(service.priceHuf)})}
        unit="huf"
        autoFocus
        onSubmit={submit}
      />
      <FormNumberField
        control={control}
        name="durationMin"
        label={t('services.ownDuration')}
        hint={t('services.usual', {value: formatDuration(service.durationMin)})}
        unit="minutes"
        onSubmit={submit}
      />
    </FormSheet>
  );
}
