import {noop} from 'es-toolkit';

/** Lets the page itself load offline. A browser that declines only loses that. */
export function keepFiles() {
  if ('serviceWorker' in navigator) {
    navigator.serviceWorker.register('./worker.js').catch(noop);
  }
}
