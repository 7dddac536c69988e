import {noop} from 'es-toolkit';
import type {Identity} from '../../domain/model/identity';
import {isRefusal} from '../../domain/refusal';
import type {Instant} from '../../domain/salonClock';
import {MINUTE_MS} from '../../domain/time';
import {device} from '../../services';
import {isConnectionFailure, reach} from '../../services/api/reach';
import {signInApi} from '../../services/api/signInApi';
import {syncApi} from '../../services/api/syncApi';
import {setConnection, useConnectionStore} from '../connectionStore';
import {queryClient} from '../queryClient';
import {discardCopy, keepMirrored} from './copy';
import {during} from './round';
import {runRound} from './runRound';
import {serverQueries} from './view';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 10_000;
/** A try that reaches the server and still fails is billed. */
const LONGEST_WAIT_AFTER_FAULT_MS = 5 * MINUTE_MS;
/** Listeners younger than this are not worth starting again. */
const FRESH_MS = MINUTE_MS;

const reloadWhatFailed = () =>
  void queryClient.refetchQueries({
    type: 'active',
    predicate: ({state}) => state.status === 'error',
  });

/** Runs one round after another, and decides from them what offline means. */
class SyncLoop {
  private round = new AbortController();
  private caughtUpAt: Instant | null = null;
  private failures = 0;

  renew() {
    const signal = this.endRound();
    this.connect(signal).catch(this.failing(signal));
  }

  stop() {
    this.round.abort();
    this.openLine();
    setConnection('connecting');
  }

  /** Finds out whether the server is there, at the price of one read. */
  probe() {
    const {signal} = this.round;
    if (reach.isCutOff || useConnectionStore.getState().status === 'failing') {
      this.renew();
    } else if (this.caughtUpAt) {
      syncApi.start().catch((error: unknown) => {
        if (!signal.aborted) this.refused(error);
      });
    }
  }

  /** After sleep or a change of network, the old line may be silently dead. */
  wake() {
    if (this.caughtUpAt && Date.now() - this.caughtUpAt > FRESH_MS) {
      syncApi.hangUp();
      syncApi.dial();
      this.renew();
    } else {
      this.probe();
    }
  }

  private async connect(signal: AbortSignal) {
    const isOver = () => signal.aborted;
    const greeting = await syncApi.start().catch((error: unknown) => {
      if (!isOver()) this.refused(error);
    });
    if (!greeting || isOver()) return;

    this.openLine();
    const fail = this.failing(signal);
    await runRound(greeting, {signal, fail, renew: () => this.renew()});
    if (isOver()) return;

    this.caughtUpAt = Date.now();
    this.failures = 0;
    setConnection('online');
    reloadWhatFailed();
  }

  /** A listener that was working gets one more try before it is given up. */
  private failing(signal: AbortSignal) {
    return (error: unknown) => {
      if (signal.aborted) return;
      if (this.caughtUpAt) this.renew();
      else this.breakOff(error);
    };
  }

  private refused(error: unknown) {
    if (!isRefusal(error, 'forbidden')) {
      this.breakOff(error);
      return;
    }
    // She has been removed. A fresh token will say so, and end this sync.
    this.retryWithin(LONGEST_WAIT_MS);
    void discardCopy();
    signInApi.refresh().catch(noop);
  }

  private breakOff(error: unknown) {
    if (isConnectionFailure(error)) this.goOffline();
    else this.fallBehind(error);
  }

  /** Saves still go out, since the server checks each against its own data. */
  private fallBehind(fault: unknown) {
    console.error('The sync failed.', fault);
    this.retryWithin(LONGEST_WAIT_AFTER_FAULT_MS);
    this.openLine();
    setConnection('failing');
  }

  private openLine() {
    reach.isCutOff = false;
    syncApi.dial();
  }

  private goOffline() {
    this.retryWithin(LONGEST_WAIT_MS);
    reach.isCutOff = true;
    setConnection('offline');
    void queryClient.cancelQueries(serverQueries());
    syncApi.hangUp();
  }

  private retryWithin(longest: number) {
    const wait = Math.min(FIRST_WAIT_MS * 2 ** this.failures++, longest);
    during(this.endRound(), () => {
      const timer = setTimeout(() => this.renew(), wait);
      return () => clearTimeout(timer);
    });
  }

  /** Returns the signal of whatever comes next. */
  private endRound() {
    this.round.abort();
    this.round = new AbortController();
    this.caughtUpAt = null;
    return this.round.signal;
  }
}

/** Fills the salon store, and keeps it current and mirrored. Returns its stop. */
export function startSync(owner: Identity) {
  const loop = new SyncLoop();
  const stops = [
    keepMirrored(owner),
    reach.onDoubt(() => loop.probe()),
    device().network.onChange(() => loop.wake()),
    () => loop.stop(),
  ];
  loop.renew();
  return () => stops.forEach(stop => stop());
}
