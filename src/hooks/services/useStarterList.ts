import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {InputOf} from '../../domain/operations';
import {starterServices} from '../../domain/setup/starterServices';
import {newId} from '../../utils/newId';
import {useSalon} from '../salon/useSalon';

export type StarterDraft = InputOf<'service.create'> & {
  category: string;
  isPicked: boolean;
};

/** The services usual for the salon's type, as she ticks and prices them. */
export function useStarterList() {
  const {t} = useTranslation('services');
  const {type} = useSalon();
  const [proposed] = useState(() =>
    starterServices(type).map(
      ({key, category, terms, isUsual}): StarterDraft => ({
        ...terms,
        id: newId(),
        name: t(`starter.names.${key}`),
        category: t(`starter.categories.${category}`),
        isPicked: isUsual,
      }),
    ),
  );
  const [drafts, setDrafts] = useState(proposed);
  return {
    drafts,
    picked: drafts.flatMap(({isPicked, ...input}) => (isPicked ? [input] : [])),
    isDirty: drafts !== proposed,
    change: (changed: StarterDraft) =>
      setDrafts(all => all.map(one => (one.id === changed.id ? changed : one))),
  };
}
