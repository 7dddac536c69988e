import {chunk, range} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatTime} from '../../domain/format';
import {toClockTime, toMinute, type ClockTime} from '../../domain/time';
import {parseTypedTime} from '../../utils/parseTypedTime';
import {Button} from './Button';
import {Chip} from './Chip';
import {Field} from './Field';
import {Row} from './Row';
import {TextField} from './TextField';

const HOURS = range(5, 23);
const MINUTES = range(0, 60, 5);
const FIRST_OFFER = '09:00';

export type TimePickerProps = {
  value: ClockTime | undefined;
  onChange: (time: ClockTime) => void;
};

/** An hour and then a minute make two taps; any other time can be typed. */
export function TimePicker({value, onChange}: TimePickerProps) {
  const {t} = useTranslation();
  const initial = value || FIRST_OFFER;
  const [typed, setTyped] = useState(formatTime(initial));
  const [wasSubmitted, setSubmitted] = useState(false);
  const time = parseTypedTime(typed);
  const draft = toMinute(time ?? initial);
  const draftMinute = draft % 60;
  const draftHour = Math.floor(draft / 60);
  const submit = () => (time ? onChange(time) : setSubmitted(true));

  return (
    <>
      <ChipGrid label={t('time.hour')}>
        {HOURS.map(hour => (
          <Chip
            key={hour}
            label={String(hour)}
            aria-label={t('time.hourName', {hour})}
            selected={hour === draftHour}
            onPress={() => setTyped(formatTime(hour * 60 + draftMinute))}
            grow
          />
        ))}
      </ChipGrid>
      <ChipGrid label={t('time.minute')}>
        {MINUTES.map(minute => (
          <Chip
            key={minute}
            label={formatTime(draftHour * 60 + minute)}
            selected={minute === draftMinute}
            onPress={() => onChange(toClockTime(draftHour * 60 + minute))}
            grow
          />
        ))}
      </ChipGrid>
      <Field
        label={t('time.typed')}
        error={wasSubmitted && !time ? t('time.invalid') : undefined}>
        <Row>
          <TextField
            label={t('time.typed')}
            hideLabel
            placeholder={t('time.example')}
            inputMode="numeric"
            selectTextOnFocus
            value={typed}
            onChangeText={setTyped}
            onSubmit={submit}
            style={styles.half}
          />
          <Button label={t('done')} onPress={submit} style={styles.half} />
        </Row>
      </Field>
    </>
  );
}

function ChipGrid({label, children}: {label: string; children: ReactNode[]}) {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label}>
        {chunk(children, 6).map((chips, line) => (
          <Row key={line} gap="xs">
            {chips}
          </Row>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
