import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {parseHuf} from '../../domain/format';
import {TextField, type TextFieldProps} from './TextField';

export type NumberFieldProps = Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText' | 'suffix'
> & {
  value: number | null | undefined;
  /** Gets `emptyAs` for a blank field and NaN for text that is no number. */
  onChange: (value: number | null) => void;
  unit: keyof typeof PARSERS;
  emptyAs?: number | null;
};

const PARSERS = {
  huf: parseHuf,
  minutes: (typed: string) => (/^\d+$/.test(typed) ? Number(typed) : NaN),
};

export function NumberField({
  value = null,
  onChange,
  unit,
  emptyAs = null,
  ...input
}: NumberFieldProps) {
  const {t} = useTranslation();
  const written = Number.isFinite(value) ? String(value) : '';
  const [typed, setTyped] = useState(written);
  const read = (text: string) =>
    text.trim() ? PARSERS[unit](text.trim()) : emptyAs;
  return (
    <TextField
      inputMode="numeric"
      // The number pad of iOS has no return key unless one is named.
      enterKeyHint="done"
      suffix={t(`units.${unit}`)}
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
