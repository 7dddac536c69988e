import {keepPreviousData} from '@tanstack/react-query';
import {clamp} from 'es-toolkit';
import type {Booking} from '../../domain/model/booking';
import type {BookingMessage} from '../../domain/operations/messages';
import {DAY_MS} from '../../domain/time';
import {messagesApi} from '../../services/api/messagesApi';
import {useServerData} from '../useServerData';

const WHILE_DUE_MS = 5000;

/** No listener can watch the queue, so ask again when the next text is due. */
function untilNextDue(messages: readonly BookingMessage[] = []) {
  const next = messages.find(({status}) => status === 'queued');
  return next ? clamp(next.at - Date.now(), WHILE_DUE_MS, DAY_MS) : false;
}

/** A booking's texts to its guest, earliest first. */
export const useBookingMessages = ({id, updatedAt}: Booking) =>
  useServerData(
    ['messages', id, updatedAt],
    async () => (await messagesApi.list({bookingId: id})).messages,
    {
      placeholderData: keepPreviousData,
      refetchInterval: ({state}) => untilNextDue(state.data),
    },
  );

export const useSmsUsage = () =>
  useServerData(['smsUsage'], () => messagesApi.usage({}));
