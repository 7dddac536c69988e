import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CheckRow} from './CheckRow';
import {PickerField, type PickerFieldProps} from './PickerField';

type Props<Value> = PickerFieldProps & {
  options: readonly {
    value: Value;
    label: string;
    hint?: string;
    leading?: ReactNode;
  }[];
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => void;
};

export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>) {
  const chosen = options.find(option => option.value === value);
  return (
    <PickerField {...field} icon="chevron-down" text={chosen?.label}>
      {close => (
        <View role="radiogroup" aria-label={field.label}>
          {options.map(({value: option, ...row}) => (
            <CheckRow
              key={String(option)}
              {...row}
              radio
              checked={option === value}
              onChange={() => {
                close();
                onChange(option);
              }}
            />
          ))}
        </View>
      )}
    </PickerField>
  );
}
