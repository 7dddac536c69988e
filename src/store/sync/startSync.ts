import {delay, noop} from 'es-toolkit';
import {isRefusal} from '../../domain/refusal';
import {signInApi} from '../../services/api/signInApi';
import {syncApi} from '../../services/api/syncApi';
import {useConnectionStore} from '../connectionStore';
import {useSalonStore} from '../salonStore';
import {type Cursors, fillWindow} from './fillWindow';
import {follow} from './follow';

const RETRY_MS = 3000;

async function keepSynced(signal: AbortSignal) {
  const cursors: Cursors = {};
  while (!signal.aborted) {
    try {
      const {member, databaseTime, publicUrl} = await syncApi.start();
      const round = {me: member, databaseTime, cursors, signal};
      await fillWindow(round);
      useSalonStore.setState({publicUrl});
      await follow(round);
    } catch (error) {
      // A fresh token no longer names the salon, which ends this sync.
      if (isRefusal(error, 'forbidden')) await signInApi.refresh().catch(noop);
      else useConnectionStore.setState({status: 'offline'});
      await delay(RETRY_MS, {signal}).catch(noop);
    }
  }
}

/** Fills the salon store and keeps it current. Returns its stop. */
export function startSync() {
  const controller = new AbortController();
  useConnectionStore.setState({status: 'connecting'});
  void keepSynced(controller.signal);
  return () => controller.abort();
}
