import {FlashList} from '@shopify/flash-list';
import {groupBy, uniq, upperFirst} from 'es-toolkit';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import {formatDate} from '../../domain/format';
import type {BookingChange} from '../../domain/model/booking';
import type {Remedy} from '../../domain/schedule/remedies';
import type {Settle} from '../../hooks/team/useSettling';
import {useContentPadding} from '../../hooks/useContentPadding';
import {Section} from '../common/Section';
import {AffectedRow} from './AffectedRow';
import {RemedySheet} from './RemedySheet';
import {SettledRow} from './SettledRow';

type Item = {key: string} & (
  | {type: 'heading'; title: string; hint?: string; count: number}
  | {type: 'open'; remedy: Remedy}
  | {type: 'settled'; change: BookingChange}
);

type Props = {
  header: ReactElement;
  remedies: readonly Remedy[];
  settled: readonly BookingChange[];
  isBusy: boolean;
  onSettle: Settle;
};

function useItems({remedies, settled}: Props): Item[] {
  const {t} = useTranslation('rota', {keyPrefix: 'affected'});
  const days = Object.entries(groupBy(remedies, ({booking}) => booking.date));
  const open = days.flatMap(([date, ofDay]): Item[] => [
    {
      type: 'heading',
      key: date,
      title: formatDate(date),
      hint: upperFirst(
        uniq(ofDay.map(({cause}) => t(`causes.${cause}`))).join(', '),
      ),
      count: ofDay.length,
    },
    ...ofDay.map((remedy): Item => ({
      type: 'open',
      key: remedy.booking.id,
      remedy,
    })),
  ]);
  if (settled.length === 0) return open;
  return [
    ...open,
    {type: 'heading', key: '', title: t('settled'), count: settled.length},
    ...settled.map((change): Item => ({
      type: 'settled',
      key: change.after.id,
      change,
    })),
  ];
}

export function AffectedList(props: Props) {
  const {header, remedies, isBusy, onSettle} = props;
  const padding = useContentPadding();
  const items = useItems(props);
  const [chosenId, setChosenId] = useState<string>();
  const chosen = remedies.find(({booking}) => booking.id === chosenId);

  const renderItem = ({item}: {item: Item}) => (
    <View style={styles.item}>
      {item.type === 'heading' && (
        <Section title={item.title} hint={item.hint} count={item.count} />
      )}
      {item.type === 'settled' && <SettledRow change={item.change} />}
      {item.type === 'open' && (
        <AffectedRow
          remedy={item.remedy}
          isBusy={isBusy}
          onSettle={onSettle}
          onChoose={() => setChosenId(item.key)}
        />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={({type, key}) => `${type}:${key}`}
        getItemType={({type}) => type}
        renderItem={renderItem}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={padding}
      />
      {chosen && (
        <RemedySheet
          remedy={chosen}
          onSettle={onSettle}
          onClose={() => setChosenId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: {paddingBottom: spacing.md},
});
