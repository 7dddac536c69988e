import {sum} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {guessShortName} from '../../domain/names';
import {useColumns} from '../../hooks/team/useTeam';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';

type Props = {
  value: string | undefined;
  counts: Record<string, number>;
  onChange: (staffId: string | undefined) => void;
};

export function MemberChips({value, counts, onChange}: Props) {
  const {t} = useTranslation(['today', 'common']);

  return (
    <ChipRow scroll label={t('members')}>
      <Chip
        label={t('common:everyone')}
        count={sum(Object.values(counts))}
        selected={!value}
        onPress={() => onChange(undefined)}
      />
      {useColumns().map(({id, name, color}) => (
        <Chip
          key={id}
          label={guessShortName(name)}
          count={counts[id] ?? 0}
          colorIndex={color}
          selected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
