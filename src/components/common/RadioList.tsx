import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CheckRow} from './CheckRow';

export type Choice<Value> = {
  value: Value;
  label: string;
  hint?: string;
  leading?: ReactNode;
};

type Props<Value> = {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: NoInfer<Value> | undefined;
  /** Also called for the option that is already chosen. */
  onChange: (value: NoInfer<Value>) => void;
  disabled?: boolean;
};

export function RadioList<
  Value extends string | number | boolean | null | undefined,
>({label, options, value, onChange, disabled}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(({value: option, ...row}) => (
        <CheckRow
          key={String(option)}
          {...row}
          radio
          checked={option === value}
          disabled={disabled}
          onChange={() => onChange(option)}
        />
      ))}
    </View>
  );
}
