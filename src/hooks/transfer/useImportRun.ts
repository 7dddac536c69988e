import {useMutation} from '@tanstack/react-query';
import {chunk, sortBy} from 'es-toolkit';
import {useState} from 'react';
import type {CardDetails} from '../../domain/clients/details';
import {IMPORT_LIMITS} from '../../domain/transfer/table';
import {transferApi} from '../../services/api/transferApi';
import {keeping} from '../../store/keeping';

type Job = {cards: CardDetails[]; from: number};

const importCards = keeping(transferApi.import);

/** Sends cards a chunk at a time, and after a failure goes on where it stopped. */
export function useImportRun() {
  const [done, setDone] = useState(0);
  const {mutate, reset, status, error, variables} = useMutation({
    async mutationFn({cards, from}: Job) {
      setDone(from);
      for (const some of chunk(cards.slice(from), IMPORT_LIMITS.cardsAtOnce)) {
        await importCards({cards: some});
        setDone(count => count + some.length);
      }
    },
  });
  const cards = variables?.cards ?? [];

  return {
    status,
    error,
    done,
    total: cards.length,
    // In this order the server checks a whole chunk with one query.
    start: (chosen: CardDetails[]) =>
      mutate({
        cards: sortBy(chosen, [card => card.phone ?? card.fullName]),
        from: 0,
      }),
    resume: () => mutate({cards, from: done}),
    reset,
  };
}

export type ImportRun = ReturnType<typeof useImportRun>;
