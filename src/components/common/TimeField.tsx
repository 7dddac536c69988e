import {formatTime} from '../../domain/format';
import {PickerField, type PickerFieldProps} from './PickerField';
import {TimePicker, type TimePickerProps} from './TimePicker';

type Props = PickerFieldProps &
  TimePickerProps & {
    /** Midnight then closes the day, as 24:00. */
    isEnd?: boolean;
  };

export function TimeField({value, onChange, isEnd, ...field}: Props) {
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
            onChange(isEnd && time === '00:00' ? '24:00' : time);
          }}
        />
      )}
    </PickerField>
  );
}
