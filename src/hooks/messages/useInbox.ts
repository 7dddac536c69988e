import {chunk} from 'es-toolkit';
import {useMemo} from 'react';
import {currentItems} from '../../domain/messages/inbox';
import type {InboxItem} from '../../domain/model/inbox';
import {MAX_MARKED_AT_ONCE} from '../../domain/operations/messages';
import {toInstant} from '../../domain/salonClock';
import {MINUTES_IN_DAY} from '../../domain/time';
import {messagesApi} from '../../services/api/messagesApi';
import {useSalonStore} from '../../store/salonStore';
import {useToday} from '../useNow';

/** The user's own news, newest first. */
export function useInbox() {
  const inbox = useSalonStore(state => state.inbox);
  const today = useToday();
  return useMemo(() => {
    const items = currentItems(
      inbox.values(),
      toInstant(today, MINUTES_IN_DAY),
    );
    return {items, unread: items.filter(item => !item.read)};
  }, [inbox, today]);
}

export const markRead = (items: readonly InboxItem[]) =>
  Promise.all(
    chunk(items, MAX_MARKED_AT_ONCE).map(part =>
      messagesApi.markRead({ids: part.map(({id}) => id)}),
    ),
  );
