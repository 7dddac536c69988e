import {startTransition, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchField} from '../common/SearchField';

type Props = {
  initial: string;
  onSearch: (query: string) => void;
  onSubmit: () => void;
};

/** Keeps the text to itself, so a letter shows without waiting for the list. */
export function ClientSearchField({initial, onSearch, onSubmit}: Props) {
  const {t} = useTranslation('clients');
  const [typed, setTyped] = useState(initial);
  return (
    <SearchField
      label={t('list.search')}
      placeholder={t('list.searchHint')}
      value={typed}
      onChangeText={text => {
        setTyped(text);
        startTransition(() => onSearch(text.trim()));
      }}
      onSubmit={onSubmit}
    />
  );
}
