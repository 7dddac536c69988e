import {compact} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDuration, formatHuf} from '../../domain/format';
import type {Service} from '../../domain/model/service';
import {hasOwnTerms, type Offer} from '../../domain/team/changes';
import {CheckRow} from '../common/CheckRow';
import {IconButton} from '../common/IconButton';
import {OwnTermsSheet} from './OwnTermsSheet';

type Props = {service: Service; offer: Offer; onChange: (offer: Offer) => void};

export function OfferRow({service, offer, onChange}: Props) {
  const {t} = useTranslation('team', {keyPrefix: 'services'});
  const [isEditing, setEditing] = useState(false);
  const isOwn = hasOwnTerms(offer);
  const terms = compact([
    formatDuration(offer.durationMin ?? service.durationMin),
    formatHuf(offer.priceHuf ?? service.priceHuf),
    isOwn && t('own'),
  ]);

  return (
    <>
      <CheckRow
        label={service.name}
        hint={offer.offered ? terms.join(' · ') : t('notOffered')}
        checked={offer.offered}
        onChange={offered => onChange({...offer, offered})}
        trailing={
          offer.offered && (
            <IconButton
              icon="pencil-outline"
              tone={isOwn ? 'violet' : undefined}
              label={t('editOwn', {name: service.name})}
              onPress={() => setEditing(true)}
            />
          )
        }
      />
      {isEditing && (
        <OwnTermsSheet
          service={service}
          offer={offer}
          onClose={() => setEditing(false)}
          onDone={changed => {
            setEditing(false);
            onChange(changed);
          }}
        />
      )}
    </>
  );
}
