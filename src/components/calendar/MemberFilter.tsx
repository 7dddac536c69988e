import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {radii, sizes} from '../../config/tokens';
import type {CalendarPage} from '../../hooks/calendar/useCalendar';
import {Avatar} from '../common/Avatar';
import {Icon} from '../common/Icon';
import {IconDisc} from '../common/IconDisc';
import {RadioList} from '../common/RadioList';
import {Sheet} from '../common/Sheet';
import {Touchable} from '../common/Touchable';
import {memberChoices} from '../team/memberChoices';

type Props = Pick<CalendarPage, 'team' | 'member'> & {
  onPick: (staffId: string | undefined) => void;
};

export function MemberFilter({team, member, onPick}: Props) {
  const {t} = useTranslation(['calendar', 'common']);
  const [isOpen, setOpen] = useState(false);
  const everyone = {
    value: undefined,
    label: t('common:everyone'),
    leading: <IconDisc icon="account-multiple-outline" size={32} />,
  };

  function pick(staffId?: string) {
    setOpen(false);
    onPick(staffId);
  }
  return (
    <>
      <Touchable
        aria-label={t('filter.label', {
          name: member?.name ?? t('common:everyone'),
        })}
        onPress={() => setOpen(true)}
        style={styles.button}>
        {member ? (
          <Avatar name={member.name} colorIndex={member.color} size={34} />
        ) : (
          <Icon name="account-multiple-outline" size={24} />
        )}
      </Touchable>
      {isOpen && (
        <Sheet title={t('filter.title')} onClose={() => setOpen(false)}>
          <RadioList<string | undefined>
            label={t('filter.title')}
            options={[everyone, ...memberChoices(team)]}
            value={member?.id}
            onChange={pick}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
