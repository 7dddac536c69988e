import type {Booking} from '../domain/model/booking';
import type {Versioned} from '../domain/model/record';
import {showAhead, useSalonStore} from './salonStore';

type Ahead = {
  fields: Partial<Booking>;
  saved: Promise<Booking[]>;
  release: () => void;
};

/** By booking, the latest change that the server has yet to answer. */
const unanswered = new Map<string, Ahead>();

/** Lays `fields` over each version that arrives, until it is released. */
function hold(id: string, fields: Partial<Booking>) {
  let shown: Booking | undefined;
  let takeBack: (() => void) | undefined;
  function cover() {
    const held = useSalonStore.getState().bookings.get(id);
    if (!held || held === shown) return;
    shown = {...held, ...fields};
    takeBack = showAhead(held, shown);
  }
  cover();
  const stop = useSalonStore.subscribe(cover);
  return () => {
    stop();
    takeBack?.();
  };
}

/**
 * Shows a change at once, and takes it back if it is refused. Quick changes to
 * one booking are sent in turn, each with the version that the last one made,
 * and a refusal also fails those that wait behind it.
 */
export function changeAhead(
  booking: Booking,
  change: Partial<Booking>,
  send: (seen: Versioned) => Promise<{bookings: Booking[]}>,
) {
  const {id} = booking;
  const earlier = unanswered.get(id);
  earlier?.release();

  async function sendInTurn() {
    const made = await earlier?.saved;
    const {updatedAt} = made?.find(each => each.id === id) ?? booking;
    return (await send({id, updatedAt})).bookings;
  }

  const fields = {...earlier?.fields, ...change};
  const ahead = {fields, release: hold(id, fields), saved: sendInTurn()};
  unanswered.set(id, ahead);
  return ahead.saved.finally(() => {
    if (unanswered.get(id) !== ahead) return;
    unanswered.delete(id);
    ahead.release();
  });
}
