import type {Staff} from '../../domain/model/staff';
import type {ResultOf} from '../../domain/operations';
import {toInstant, toLocal} from '../../domain/salonClock';
import {viewOf} from '../../domain/syncWindow';
import {addDays, HOUR_MS} from '../../domain/time';
import {markSynced} from '../connectionStore';
import {receive, useSalonStore} from '../salonStore';
import {cursors} from './cursors';
import {follow} from './follow';
import {during, type Round} from './round';
import {adoptView} from './view';

type Control = Pick<Round, 'signal' | 'fail'> & {renew: () => void};

// A timer stands still while a device sleeps, so the clock is looked at.
const CHECK_EVERY_MS = 5000;

/** Hourly, to keep the listeners' answers short, and as the window moves. */
function scheduleRenewal({signal, renew}: Control): Round['renewWithin'] {
  const midnight = toInstant(addDays(toLocal(Date.now()).date, 1), 0);
  let dueAt = Math.min(Date.now() + HOUR_MS, midnight);
  during(signal, () => {
    const timer = setInterval(() => {
      if (Date.now() >= dueAt) renew();
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  });
  return ms => {
    dueAt = Math.min(dueAt, Date.now() + ms);
  };
}

const latestOf = (me: Staff) => useSalonStore.getState().staff.get(me.id) ?? me;

const watchView = (me: Staff, {signal, renew}: Control) =>
  during(signal, () =>
    useSalonStore.subscribe(() => {
      const latest = latestOf(me);
      if (viewOf(latest) === viewOf(me)) return;
      renew();
      adoptView(latest);
    }),
  );

/** Resolves once it has caught up, and listens on until its signal. */
export async function runRound(
  {member, databaseTime, publicUrl}: ResultOf<'sync.start'>,
  control: Control,
) {
  const {signal, fail} = control;
  receive('staff', [member]);
  const me = latestOf(member);
  adoptView(me);
  watchView(me, control);

  const renewWithin = scheduleRenewal(control);
  await follow({me, databaseTime, signal, renewWithin, fail});
  during(signal, () => {
    useSalonStore.setState({publicUrl, isReady: true});
    markSynced();
    return cursors.subscribe(markSynced);
  });
}
