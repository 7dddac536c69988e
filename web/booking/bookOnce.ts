import type {GuestInput} from '../../src/domain/operations/guest';
import {ask, toFailure} from './api';
import type {LinkedBooking} from './boot';

type Wanted = Omit<GuestInput<'booking.create'>, 'id' | 'token'>;

/** What has gone out since her last booking, latest first, all under one id. */
export type Sent = {id: string; tried?: Wanted[]};

/** `isEarlier` if it is not what she asked for last, but an earlier try. */
export type Booked = LinkedBooking & {isEarlier: boolean};

type Order = {
  base: string;
  token: string;
  wanted: Wanted;
  sent?: Sent;
  onSending: (sent: Sent) => void;
};

/** The domain's `isCalledOff` would bring zod along, which is as big as the page. */
const CALLED_OFF = ['cancelled', 'declined'];

const newId = () => crypto.getRandomValues(new Uint32Array(4)).join('x');

/** If an earlier try got through unanswered and still stands, that is her booking. */
export async function bookOnce(order: Order): Promise<Booked> {
  const {base, token, wanted, sent, onSending} = order;
  const {id, tried = []} = sent ?? {id: newId()};
  const tries = [wanted, ...tried];
  onSending({id, tried: tries});

  for (const one of tries) {
    try {
      const result = await ask(base, 'booking.create', {...one, id, token});
      if (CALLED_OFF.includes(result.status)) break;
      return {...result, isEarlier: one !== wanted};
    } catch (error) {
      if (!sent || toFailure(error).code !== 'already_saved') throw error;
    }
  }
  return bookOnce({...order, sent: undefined});
}
