import {useMemo, useState} from 'react';
import {listsOf, review, type ReviewedRow} from '../../domain/transfer/review';
import type {ImportRow} from '../../domain/transfer/rows';
import {useSalonStore} from '../../store/salonStore';

/** A file's rows held against her cards, and which of them she has ticked. */
export function useImportReview(rows: readonly ImportRow[]) {
  const clients = useSalonStore(state => state.clients);
  const lists = useMemo(
    () => listsOf(review(rows, [...clients.values()])),
    [rows, clients],
  );
  const [ticks, setTicks] = useState<Partial<Record<number, boolean>>>({});
  const isChosen = (row: ReviewedRow) => ticks[row.line] ?? !row.mayBeKnown;

  return {
    lists,
    isChosen,
    chosen: [...lists.new, ...lists.additions]
      .filter(isChosen)
      .map(({card}) => card),
    choose: (some: readonly ReviewedRow[], isTicked: boolean) =>
      setTicks(held => ({
        ...held,
        ...Object.fromEntries(some.map(({line}) => [line, isTicked])),
      })),
  };
}

export type ImportReview = ReturnType<typeof useImportReview>;
