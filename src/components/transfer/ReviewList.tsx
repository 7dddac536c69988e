import {FlashList} from '@shopify/flash-list';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import type {ImportPreview} from '../../domain/operations/transfer';
import {isImportable, type ReviewLists} from '../../domain/transfer/review';
import type {ImportReview} from '../../hooks/transfer/useImportReview';
import {CheckRow} from '../common/CheckRow';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {EmptyState} from '../common/EmptyState';
import {Text} from '../common/Text';
import {ReviewRow} from './ReviewRow';

const LISTS = ['new', 'doubtful', 'additions', 'known', 'unreadable'] as const;

type Props = {
  review: ImportReview;
  kind: ImportPreview['kind'];
  /** Scrolls away with the rows. */
  top: ReactNode;
};

export function ReviewList({review, kind, top}: Props) {
  const {t} = useTranslation('clientImport');
  const {lists, isChosen, choose} = review;
  const [wanted, setWanted] = useState<keyof ReviewLists>('new');
  const filled = LISTS.filter(name => lists[name].length > 0);
  const shown = filled.includes(wanted) ? wanted : filled[0];
  const rows = shown ? lists[shown] : [];

  const guide = shown && (
    <>
      <ChipRow scroll label={t('filters')}>
        {filled.map(name => (
          <Chip
            key={name}
            label={t(`lists.${name}.title`)}
            count={lists[name].length}
            selected={name === shown}
            onPress={() => setWanted(name)}
          />
        ))}
      </ChipRow>
      <View style={styles.guide}>
        {rows.every(isImportable) ? (
          <CheckRow
            label={t('chooseAll')}
            hint={t(`lists.${shown}.hint`)}
            checked={rows.every(isChosen)}
            onChange={isTicked => choose(rows, isTicked)}
          />
        ) : (
          <Text variant="hint" tone="muted" style={styles.hint}>
            {t(`lists.${shown}.hint`)}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <FlashList
      data={rows}
      extraData={review}
      keyExtractor={({line}) => String(line)}
      renderItem={({item}) => (
        <ReviewRow
          row={item}
          kind={kind}
          isChosen={isChosen(item)}
          onChoose={isTicked => choose([item], isTicked)}
        />
      )}
      ListHeaderComponent={
        <>
          {top ? <View style={styles.top}>{top}</View> : null}
          {guide}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="table-off"
          title={t('noRows')}
          hint={t('noRowsHint')}
        />
      }
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg},
  top: {marginBottom: spacing.md},
  guide: {paddingHorizontal: spacing.md, paddingVertical: spacing.xs},
  hint: {paddingVertical: spacing.sm},
});
