import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatDuration, formatHuf, parseHuf} from '../../domain/format';
import type {Service} from '../../domain/model/service';
import {offerInput} from '../../domain/operations/team';
import type {Offer} from '../../domain/team/changes';
import {Button} from '../common/Button';
import {FormNumberField} from '../common/FormNumberField';
import {Sheet} from '../common/Sheet';

type Props = {
  service: Service;
  offer: Offer;
  onDone: (offer: Offer) => void;
  onClose: () => void;
};

export function OwnTermsSheet({service, offer, onDone, onClose}: Props) {
  const {t} = useTranslation(['team', 'common']);
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(offerInput),
    defaultValues: offer,
  });
  const submit = () => void handleSubmit(onDone)();

  return (
    <Sheet
      title={service.name}
      subtitle={t('services.ownHint')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={submit} />}>
      <FormNumberField
        control={control}
        name="priceHuf"
        label={t('services.ownPrice')}
        hint={t('services.usual', {value: formatHuf(service.priceHuf)})}
        suffix={t('services.forints')}
        parse={parseHuf}
        autoFocus
        onSubmit={submit}
      />
      <FormNumberField
        control={control}
        name="durationMin"
        label={t('services.ownDuration')}
        hint={t('services.usual', {value: formatDuration(service.durationMin)})}
        suffix={t('services.minutes')}
        onSubmit={submit}
      />
    </Sheet>
  );
}
