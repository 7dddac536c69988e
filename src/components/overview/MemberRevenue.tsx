import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {memberTone} from '../../config/tokens';
import {formatHuf} from '../../domain/format';
import type {Overview} from '../../domain/overview/summary';
import {percentOf} from '../../domain/overview/tally';
import {useBookingsBehind} from '../../hooks/overview/useBookingsBehind';
import {useTheme} from '../../hooks/useTheme';
import {useSalonStore} from '../../store/salonStore';
import {Avatar} from '../common/Avatar';
import {Ranking} from './Ranking';

type Props = {overview: Overview};

export function MemberRevenue({overview}: Props) {
  const {t} = useTranslation('overview');
  const theme = useTheme();
  const open = useBookingsBehind(overview);
  const staff = useSalonStore(state => state.staff);
  if (overview.members.length < 2) return null;

  const places = overview.members.map(({staffId, count, amountHuf, load}) => {
    const member = staff.get(staffId);
    const name = member?.name ?? t('unknown');
    const percent = percentOf(load.bookedMin, load.workingMin);
    return {
      key: staffId,
      leading: <Avatar name={name} colorIndex={member?.color} size={36} />,
      title: name,
      value: formatHuf(amountHuf),
      hint: compact([
        t('finished', {number: count}),
        percent !== null && t('members.load', {percent}),
        member?.status === 'removed' && t('members.former'),
      ]).join(' · '),
      size: amountHuf,
      color: member && memberTone(theme, member.color).vivid,
      onPress: () => open('revenue', {staffId}),
    };
  });
  return <Ranking title={t('members.title')} tone="neutral" places={places} />;
}
