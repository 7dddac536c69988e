import {useState} from 'react';
import {TextField, type TextFieldProps} from './TextField';

export type NumberFieldProps = Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> & {
  value: number | null | undefined;
  /** Gets `emptyAs` for a blank field and NaN for text that is no number. */
  onChange: (value: number | null) => void;
  parse?: (typed: string) => number;
  emptyAs?: number | null;
};

const parseWhole = (typed: string) =>
  /^\d+$/.test(typed) ? Number(typed) : NaN;

export function NumberField({
  value = null,
  onChange,
  parse = parseWhole,
  emptyAs = null,
  ...input
}: NumberFieldProps) {
  const written = Number.isFinite(value) ? String(value) : '';
  const [typed, setTyped] = useState(written);
  const read = (text: string) => (text.trim() ? parse(text.trim()) : emptyAs);
  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      {...input}
      // Her own spelling stays until the value is changed from outside.
      value={Object.is(read(typed), value) ? typed : written}
      onChangeText={text => {
        setTyped(text);
        onChange(read(text));
      }}
    />
  );
}
