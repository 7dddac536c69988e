import {keepPreviousData} from '@tanstack/react-query';
import {orderBy} from 'es-toolkit';
import {useState} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {isOpen} from '../../domain/bookings/status';
import {isOnRecord} from '../../domain/clients/cards';
import type {Booking, BookingStatus} from '../../domain/model/booking';
import type {Client} from '../../domain/model/client';
import {clientsApi} from '../../services/api/clientsApi';
import {receiveFetched, useSalonStore} from '../../store/salonStore';
import {useCan, useMe} from '../team/useTeam';
import {useServerData} from '../useServerData';

const PAGE_SIZE = 10;

/** Those of her bookings that the device holds. */
const useHeld = (
  {id}: Client,
  isWanted: (status: BookingStatus) => boolean,
  order: 'asc' | 'desc',
) =>
  useSalonStore(
    useShallow(({bookings}) =>
      orderBy(
        [...bookings.values()].filter(
          ({clientId, status}) => clientId === id && isWanted(status),
        ),
        ['start', 'id'],
        [order],
      ),
    ),
  );

/** Puts bookings into the store, where they stay live, and counts them. */
const keep = async (fetching: Promise<Booking[]>) =>
  (await receiveFetched(fetching)).length;

/** Soonest first. The server is asked only if the card counts more than are held. */
export function useOpenBookings(client: Client) {
  const me = useMe();
  const bookings = useHeld(client, isOpen, 'asc');
  useServerData(
    ['openBookings', client.id],
    () => keep(clientsApi.openBookings(me, client.id)),
    {enabled: bookings.length < client.bookedDates.length},
  );
  return bookings;
}

/** Her treatments and no-shows, newest first, a page at a time. */
export function useClientHistory(client: Client) {
  const me = useMe();
  const held = useHeld(client, isOnRecord, 'desc');
  const [{count, after}, setPage] = useState<{count: number; after?: Booking}>({
    count: PAGE_SIZE,
  });
  const isWhole = held.length >= client.visitDates.length + client.noShows;
  const {data: fetched, ...loading} = useServerData(
    ['history', client.id, after?.id],
    () => keep(clientsApi.history(me, client.id, PAGE_SIZE, after)),
    {enabled: !isWhole},
  );

  const bookings = loading.failure ? held : held.slice(0, count);
  return {
    ...loading,
    bookings,
    hasMore: isWhole ? held.length > count : fetched === PAGE_SIZE,
    showMore: () => setPage({count: count + PAGE_SIZE, after: bookings.at(-1)}),
  };
}

export type ClientHistory = ReturnType<typeof useClientHistory>;

/** Undefined while it is unknown. It follows a finished or re-priced booking. */
export function useSpend(client: Client) {
  const {id, visitDates} = client;
  const held = useHeld(client, isOnRecord, 'desc');
  const lastChange = Math.max(0, ...held.map(({updatedAt}) => updatedAt));
  const {data, failure} = useServerData(
    ['spend', id, visitDates.length, lastChange],
    () => clientsApi.spend({id}),
    {
      enabled: useCan('viewRevenue') && visitDates.length > 0,
      placeholderData: keepPreviousData,
    },
  );
  return {spendHuf: visitDates.length > 0 ? data?.spendHuf : 0, failure};
}
