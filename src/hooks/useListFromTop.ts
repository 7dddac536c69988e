import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';

/** A list's ref. Whenever its filter changes, the list starts from the top. */
export function useListFromTop<Item>(filterKey: string) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(
    () => list.current?.scrollToOffset({offset: 0, animated: false}),
    [filterKey],
  );
  return list;
}
