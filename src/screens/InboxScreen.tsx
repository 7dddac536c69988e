import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {Screen} from '../components/common/Screen';
import {InboxCard} from '../components/messages/InboxCard';
import {markRead, useInbox} from '../hooks/messages/useInbox';
import {useAction} from '../hooks/useAction';
import {useContentPadding} from '../hooks/useContentPadding';
import type {ScreenProps} from '../navigation/routes';

export default function InboxScreen({navigation}: ScreenProps<'Inbox'>) {
  const {t} = useTranslation('inbox');
  const {items, unread} = useInbox();
  const padding = useContentPadding();
  const markAll = useAction(() => markRead(unread));
  const hasUnread = unread.length > 0;
  return (
    <Screen
      title={t('title')}
      subtitle={hasUnread ? t('unread', {unread: unread.length}) : undefined}
      onBack={navigation.goBack}
      scroll={false}
      actions={
        hasUnread && (
          <Button
            label={t('markAllRead')}
            variant="quiet"
            loading={markAll.isBusy}
            onPress={markAll.run}
          />
        )
      }>
      <FlashList
        data={items}
        keyExtractor={({id}) => id}
        renderItem={({item}) => <InboxCard item={item} />}
        contentContainerStyle={padding}
        // Otherwise news would arrive above the top edge, out of sight.
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={
          <EmptyState
            icon="bell-outline"
            title={t('empty.title')}
            hint={t('empty.hint')}
          />
        }
      />
    </Screen>
  );
}
