import {useTranslation} from 'react-i18next';
import type {Column} from '../../domain/calendar/columns';
import {formatDate, formatSpan} from '../../domain/format';
import {takesBookings} from '../../domain/team/members';
import type {CalendarParams} from '../../hooks/calendar/useCalendar';
import type {CalendarActions} from '../../hooks/calendar/useCalendarActions';
import {afterModalCloses} from '../../utils/afterModalCloses';
import {ListRow} from '../common/ListRow';
import {Sheet} from '../common/Sheet';
import {Text} from '../common/Text';

type Props = {
  column: Column;
  actions: CalendarActions;
  onShow: (params: CalendarParams) => void;
  onClose: () => void;
};

/** What can be done with a member's day, with no aiming or holding. */
export function ColumnSheet({column, actions, onShow, onClose}: Props) {
  const {t} = useTranslation(['calendar', 'common']);
  const {member, date, shift} = column;
  const day = formatDate(date, 'day');
  const closeAnd = (act: () => void) => () => {
    onClose();
    afterModalCloses(act);
  };
  return (
    <Sheet
      title={member.name}
      subtitle={shift ? `${day} ${formatSpan(shift)}` : day}
      onClose={onClose}>
      {takesBookings(member) ? (
        <>
          <ListRow
            icon="plus"
            title={t('common:newBooking')}
            onPress={closeAnd(() => actions.book(column))}
          />
          <ListRow
            icon="calendar-week"
            title={t('column.week')}
            onPress={closeAnd(() => onShow({view: 'week', staffId: member.id}))}
          />
        </>
      ) : (
        <Text tone="muted">{t('column.formerHint')}</Text>
      )}
      {actions.canBlock(column) && (
        <ListRow
          icon="coffee-outline"
          title={t('block')}
          hint={t('column.blockHint')}
          onPress={closeAnd(() => actions.block(column))}
        />
      )}
    </Sheet>
  );
}
