import {useTranslation} from 'react-i18next';
import {usualWeeks} from '../../domain/clients/habit';
import {serviceNamesOf} from '../../domain/diary/describe';
import {formatDate} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import {useGuestName} from '../../hooks/booking/useGuestName';
import {useRebooking} from '../../hooks/booking/useRebooking';
import {useClient} from '../../hooks/clients/useClient';
import {useToday} from '../../hooks/useNow';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {Sheet} from '../common/Sheet';
import {Text} from '../common/Text';
import {RebookOption} from './RebookOption';

type Props = {booking: Booking; onClose: () => void};

export function RebookSheet({booking, onClose}: Props) {
  const {t} = useTranslation('booking');
  const today = useToday();
  const name = useGuestName(booking);
  const card = useClient(booking.clientId);
  const {options, book, isBusy, openForm} = useRebooking(booking, onClose);
  const usual = usualWeeks(card?.visitDates ?? []);
  const nextDate = card?.bookedDates.find(date => date > today);

  return (
    <Sheet
      title={t('rebook.title')}
      subtitle={`${name} · ${serviceNamesOf(booking)}`}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="calendar-search"
          label={t('rebook.other')}
          disabled={isBusy}
          onPress={() => {
            onClose();
            openForm();
          }}
        />
      }>
      {nextDate ? (
        <Banner
          title={t('rebook.hasNext', {date: formatDate(nextDate, 'day')})}
        />
      ) : null}
      {options ? (
        <Text variant="hint" tone="muted">
          {t('rebook.hint')}
        </Text>
      ) : (
        <Banner
          tone="warning"
          title={t('rebook.notTheSame')}
          text={t('rebook.notTheSameHint')}
        />
      )}
      {options?.map(option => (
        <RebookOption
          key={option.weeks}
          option={option}
          isUsual={option.weeks === usual}
          disabled={isBusy}
          onChoose={time => book({date: option.date, time})}
        />
      ))}
    </Sheet>
  );
}
