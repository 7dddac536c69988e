import {isEqual} from 'es-toolkit';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BookingDays} from '../components/bookingList/BookingDays';
import {ListFilters} from '../components/bookingList/ListFilters';
import {EmptyState} from '../components/common/EmptyState';
import {Screen} from '../components/common/Screen';
import {SearchField} from '../components/common/SearchField';
import {holdsSlot} from '../domain/bookings/status';
import {priceOf} from '../domain/diary/describe';
import {filterOf} from '../domain/diary/listFilter';
import {directionOf} from '../domain/diary/listPaging';
import {formatHuf} from '../domain/format';
import {useBookingList} from '../hooks/booking/useBookingList';
import {useCan} from '../hooks/team/useTeam';
import {useToday} from '../hooks/useNow';
import type {ScreenProps} from '../navigation/routes';

export default function BookingListScreen({
  navigation,
  route,
}: ScreenProps<'BookingList'>) {
  const {t} = useTranslation(['bookingList', 'common']);
  const today = useToday();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const isSearch = query !== '';
  const filter = useMemo(
    () => filterOf(route.params, today, isSearch),
    [route.params, today, isSearch],
  );
  const list = useBookingList(filter, query);
  const held = list.bookings.filter(({status}) => holdsSlot(status));
  // Beside one service, the price of whole bookings would read as its takings.
  const showsAmount = useCan('viewRevenue') && !filter.serviceId;
  const total = t(showsAmount ? 'total' : 'count', {
    number: list.bookings.length,
    amount: formatHuf(priceOf(held)),
  });

  function clear() {
    setTyped('');
    navigation.replaceParams({});
  }

  const empty =
    isSearch || !isEqual(filter, filterOf({}, today, false)) ? (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('noMatch.title')}
        hint={t('noMatch.hint')}
        action={{label: t('noMatch.clear'), onPress: clear}}
      />
    ) : (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('empty.title')}
        hint={t('empty.hint')}
        action={{
          label: t('common:newBooking'),
          icon: 'plus',
          onPress: () => navigation.navigate('BookingForm'),
        }}
      />
    );

  return (
    <Screen
      title={t('title')}
      subtitle={list.cursor || list.bookings.length === 0 ? undefined : total}
      scroll={false}
      onBack={navigation.goBack}
      toolbar={
        <>
          <SearchField
            label={t('search')}
            placeholder={t('searchHint')}
            value={typed}
            onChangeText={setTyped}
          />
          <ListFilters
            filter={filter}
            onChange={changes => navigation.setParams(changes)}
          />
        </>
      }>
      <BookingDays
        filterKey={JSON.stringify([filter, query])}
        {...list}
        direction={directionOf(filter)}
        empty={empty}
      />
    </Screen>
  );
}
