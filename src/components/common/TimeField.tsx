import {formatTime} from '../../domain/format';
import {PickerField, type PickerFieldProps} from './PickerField';
import {TimePicker, type TimePickerProps} from './TimePicker';

type Props = PickerFieldProps & TimePickerProps;

export function TimeField({value, onChange, ...field}: Props) {
  return (
    <PickerField
      {...field}
      icon="clock-outline"
      text={value ? formatTime(value) : undefined}>
      {close => (
        <TimePicker
          value={value}
          onChange={time => {
            close();
            onChange(time);
          }}
        />
      )}
    </PickerField>
  );
}
