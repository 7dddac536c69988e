import {PickerField, type PickerFieldProps} from './PickerField';
import {type Choice, RadioList} from './RadioList';

type Props<Value> = PickerFieldProps & {
  options: readonly Choice<Value>[];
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
        <RadioList
          label={field.label}
          options={options}
          value={value}
          onChange={option => {
            close();
            onChange(option);
          }}
        />
      )}
    </PickerField>
  );
}
