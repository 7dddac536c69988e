import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalDate} from '../../domain/time';
import {useIsBooked} from '../../hooks/booking/useIsBooked';
import type {CalendarPage} from '../../hooks/calendar/useCalendar';
import {IconButton} from '../common/IconButton';
import {MonthPicker} from '../common/MonthPicker';
import {Sheet} from '../common/Sheet';

type Props = {page: CalendarPage; onPick: (date: LocalDate) => void};

export function MonthButton({page: {date, today, member}, onPick}: Props) {
  const {t} = useTranslation('calendar');
  const isBooked = useIsBooked(member?.id);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="calendar-search"
        label={t('pickDate')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('pickDate')} onClose={() => setOpen(false)}>
          <MonthPicker
            value={date}
            today={today}
            isMarked={isBooked}
            onChange={day => {
              setOpen(false);
              onPick(day);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
