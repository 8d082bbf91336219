import { createStore } from '../utils/store';

const FIRST_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 30_000;

/**
 * Whether the server can be reached. The phone's own network state is only a hint, as Wi-Fi can be
 * connected while the server is unreachable, so the outcome of each call decides.
 */
export function createConnectivity(network) {
  const store = createStore(true);

  /** Calls `probeServer`, with backoff, for as long as the server is unreachable. */
  function startMonitoring(probeServer) {
    let timer;
    const sendProbe = () => probeServer().catch(() => {});

    function scheduleProbe(delayMs) {
      timer = setTimeout(() => {
        scheduleProbe(Math.min(delayMs * 2, MAX_PROBE_DELAY_MS));
        sendProbe();
      }, delayMs);
    }

    function updateProbing(isOnline) {
      clearTimeout(timer);
      if (!isOnline) scheduleProbe(FIRST_PROBE_DELAY_MS);
    }

    updateProbing(store.getState());
    const unsubscribeFromStore = store.subscribe(updateProbing);
    const unsubscribeFromNetwork = network.subscribe((isConnected) => {
      if (!isConnected) store.setState(false);
      else if (!store.getState()) sendProbe();
    });
    return () => {
      clearTimeout(timer);
      unsubscribeFromStore();
      unsubscribeFromNetwork();
    };
  }

  return { ...store, startMonitoring };
}
