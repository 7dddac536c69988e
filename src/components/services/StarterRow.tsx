import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatDuration, formatHuf} from '../../domain/format';
import {priceHuf} from '../../domain/model/fields';
import type {StarterDraft} from '../../hooks/services/useStarterList';
import {errorText} from '../../i18n/errorText';
import {CheckRow} from '../common/CheckRow';
import {Field} from '../common/Field';
import {NumberField} from '../common/NumberField';
import {Text} from '../common/Text';

type Props = {draft: StarterDraft; onChange: (draft: StarterDraft) => void};

export function StarterRow({draft, onChange}: Props) {
  const {t} = useTranslation('services');
  const {name, isPicked} = draft;
  const isPriced = priceHuf.safeParse(draft.priceHuf).success;
  return (
    <Field
      label={name}
      hideLabel
      error={isPicked && !isPriced ? errorText('invalid_price') : undefined}>
      <CheckRow
        label={name}
        hint={compact([
          formatDuration(draft.durationMin),
          draft.priceFrom && t('starter.priceFrom'),
        ]).join(' · ')}
        checked={isPicked}
        onChange={checked => onChange({...draft, isPicked: checked})}
        trailing={
          isPicked ? (
            <NumberField
              label={t('starter.price', {name})}
              hideLabel
              unit="huf"
              emptyAs={NaN}
              value={draft.priceHuf}
              onChange={price => onChange({...draft, priceHuf: price ?? NaN})}
              style={styles.price}
            />
          ) : (
            isPriced && (
              <Text tone="muted" style={styles.proposal}>
                {formatHuf(draft.priceHuf)}
              </Text>
            )
          )
        }
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  price: {width: 108},
  proposal: {paddingRight: 13},
});
