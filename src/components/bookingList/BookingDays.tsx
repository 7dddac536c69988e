import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import {type Direction, rowsOf} from '../../domain/diary/listPaging';
import {formatDate} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import type {LocalDate} from '../../domain/time';
import type {useBookingList} from '../../hooks/booking/useBookingList';
import {useContentPadding} from '../../hooks/useContentPadding';
import {useListFromTop} from '../../hooks/useListFromTop';
import {useToday} from '../../hooks/useNow';
import {BookingRow} from '../booking/BookingRow';
import {Button} from '../common/Button';
import {LoadFailure} from '../common/LoadFailure';
import {Row} from '../common/Row';
import {Skeleton} from '../common/Skeleton';
import {Tag} from '../common/Tag';
import {Text} from '../common/Text';

type List = ReturnType<typeof useBookingList>;

type Props = List & {
  filterKey: string;
  direction: Direction;
  empty: ReactElement;
};

export function BookingDays({
  bookings,
  filterKey,
  direction,
  empty,
  ...pages
}: Props) {
  const padding = useContentPadding();
  const list = useListFromTop<Booking | LocalDate>(filterKey);
  const mayHaveMore = !!pages.cursor && !pages.failure;
  return (
    <FlashList
      ref={list}
      data={rowsOf(bookings, direction)}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      renderItem={renderRow}
      onEndReached={mayHaveMore ? pages.loadMore : undefined}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{...padding, paddingTop: 0}}
      ListEmptyComponent={mayHaveMore ? null : empty}
      ListFooterComponent={<ListEnd {...pages} />}
      ListFooterComponentStyle={styles.end}
    />
  );
}

const renderRow = ({item}: {item: Booking | LocalDate}) =>
  typeof item === 'string' ? (
    <DayHeading date={item} />
  ) : (
    <View style={styles.row}>
      <BookingRow booking={item} />
    </View>
  );

function DayHeading({date}: {date: LocalDate}) {
  const {t} = useTranslation();
  const today = useToday();
  return (
    <Row style={styles.day}>
      <Text variant="heading" level={2}>
        {formatDate(date)}
      </Text>
      {date === today && <Tag solid tone="accent" label={t('today')} />}
    </Row>
  );
}

function ListEnd({
  cursor,
  isLoading,
  failure,
  loadMore,
}: Omit<List, 'bookings'>) {
  const {t} = useTranslation('bookingList');
  if (isLoading) return <Skeleton rows={2} />;
  if (failure) {
    return (
      <LoadFailure title={t('partial')} failure={failure} retry={loadMore} />
    );
  }
  return (
    cursor && (
      <Button variant="secondary" label={t('more')} onPress={loadMore} />
    )
  );
}

const styles = StyleSheet.create({
  day: {paddingTop: spacing.md, paddingBottom: spacing.xs},
  row: {paddingVertical: spacing.xs},
  end: {paddingTop: spacing.md},
});
