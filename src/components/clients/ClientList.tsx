import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../config/tokens';
import type {Client} from '../../domain/model/client';
import {useContentPadding} from '../../hooks/useContentPadding';
import {useListFromTop} from '../../hooks/useListFromTop';
import {useToday} from '../../hooks/useNow';
import {Text} from '../common/Text';
import {ClientRow} from './ClientRow';

type Props = {
  clients: readonly Client[];
  filterKey: string;
  hint?: string;
  empty: ReactElement;
  columns?: number;
  hasFab?: boolean;
  onPress: (client: Client) => void;
  renderEnd: (client: Client) => ReactNode;
};

/** Each key redraws every row, so only about two are kept ready out of sight. */
const DRAW_DISTANCE = 100;

export function ClientList({
  clients,
  filterKey,
  hint,
  empty,
  columns = 1,
  hasFab,
  ...row
}: Props) {
  const today = useToday();
  const {paddingBottom} = useContentPadding({hasFab});
  const list = useListFromTop<Client>(filterKey);

  return (
    <FlashList
      ref={list}
      data={clients}
      numColumns={columns}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={({id}) => id}
      renderItem={({item}) => (
        <ClientRow {...row} client={item} today={today} />
      )}
      ListHeaderComponent={
        hint ? (
          <Text variant="hint" tone="muted" style={styles.hint}>
            {hint}
          </Text>
        ) : null
      }
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={[styles.content, {paddingBottom}]}
    />
  );
}

// Each row's own margin makes up the rest of the gutter.
const styles = StyleSheet.create({
  content: {paddingTop: spacing.xs, paddingHorizontal: spacing.md},
  hint: {marginHorizontal: spacing.xs, marginBottom: spacing.sm},
});
