import {formatDate} from '../../domain/format';
import {MonthPicker, type MonthPickerProps} from './MonthPicker';
import {PickerField, type PickerFieldProps} from './PickerField';

type Props = PickerFieldProps &
  MonthPickerProps & {dateStyle?: Parameters<typeof formatDate>[1]};

export function DateField({
  value,
  onChange,
  today,
  min,
  max,
  isMarked,
  dateStyle,
  ...field
}: Props) {
  return (
    <PickerField
      {...field}
      icon="calendar-blank-outline"
      text={value ? formatDate(value, dateStyle) : undefined}>
      {close => (
        <MonthPicker
          {...{value, today, min, max, isMarked}}
          onChange={date => {
            close();
            onChange(date);
          }}
        />
      )}
    </PickerField>
  );
}
