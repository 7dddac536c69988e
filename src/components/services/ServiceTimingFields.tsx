import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatDuration} from '../../domain/format';
import {MAX_EXTRA_MIN, proposeGap} from '../../domain/operations/services';
import type {ServiceFormState} from '../../hooks/services/useServiceForm';
import {Card} from '../common/Card';
import {Divider} from '../common/Divider';
import {FormNumberField} from '../common/FormNumberField';
import {Row} from '../common/Row';
import {Section} from '../common/Section';
import {Stepper} from '../common/Stepper';
import {SwitchRow} from '../common/SwitchRow';
import {ServiceTimeline} from './ServiceTimeline';

const AS_TYPED = {shouldDirty: true, shouldValidate: true};

type Props = {form: ServiceFormState};

export function ServiceTimingFields({form: {control, setValue}}: Props) {
  const {t} = useTranslation('services');
  const {
    durationMin = 0,
    gapStartMin = 0,
    gapMin = 0,
    cleanupMin = 0,
  } = useWatch({control});
  const [wantsGap, setWantsGap] = useState(gapMin > 0);

  function switchGap(isOn: boolean) {
    const minutes = isOn ? proposeGap(durationMin || 0) : 0;
    setWantsGap(isOn);
    setValue('gapStartMin', minutes, AS_TYPED);
    setValue('gapMin', minutes, AS_TYPED);
  }

  return (
    <Section title={t('form.timing')}>
      <Card>
        <SwitchRow
          label={t('form.hasGap')}
          hint={t('form.hasGapHint')}
          value={wantsGap}
          onChange={switchGap}
        />
        {wantsGap && (
          <Row align="flex-start" gap="md">
            {(['gapStartMin', 'gapMin'] as const).map(name => (
              <FormNumberField
                key={name}
                control={control}
                name={name}
                label={t(`form.${name}`)}
                unit="minutes"
                style={styles.half}
              />
            ))}
          </Row>
        )}
        <Divider />
        <Stepper
          label={t('form.cleanup')}
          min={0}
          max={MAX_EXTRA_MIN}
          step={5}
          format={formatDuration}
          value={cleanupMin}
          onChange={minutes => setValue('cleanupMin', minutes, AS_TYPED)}
        />
        <ServiceTimeline {...{durationMin, gapStartMin, gapMin, cleanupMin}} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
