import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {can} from '../../domain/permissions';
import {useColumns, useMe, useTeam} from '../../hooks/team/useTeam';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {SharePanel} from './SharePanel';

/** The salon's link and its members'. A member starts at her own. */
export function BookingLinks() {
  const {t} = useTranslation('salon', {keyPrefix: 'page'});

  const me = useMe();
  const columns = useColumns();
  const hasChoice = useTeam().length > 1 && columns.length > 0;
  const [staffId, setStaffId] = useState(can(me, 'manageTeam') ? null : me.id);
  const member = columns.find(({id}) => id === staffId);
  return (
    <>
      {hasChoice && (
        <ChipRow scroll label={t('whose')}>
          <Chip
            label={t('wholeSalon')}
            selected={!member}
            onPress={() => setStaffId(null)}
          />
          {columns.map(({id, name, color}) => (
            <Chip
              key={id}
              label={id === me.id ? t('mine') : name}
              colorIndex={color}
              selected={id === staffId}
              onPress={() => setStaffId(id)}
            />
          ))}
        </ChipRow>
      )}
      <SharePanel member={member} />
    </>
  );
}
