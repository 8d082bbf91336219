import { render, screen } from '@testing-library/react-native';

import { createServerClient } from './serverClient';
import App from '../../App';
import { createFakeDependencies } from '../../dev/fakes';
import { saveSession } from '../../src/services/sessionStorage';

const apiUrl = process.env.WORKER_API_URLS.split(' ')[process.env.JEST_WORKER_ID - 1];

/** This worker's real server. Its database and clock last for all of the worker's tests. */
export const server = createServerClient(apiUrl);

function createPhone() {
  const httpOptions = {
    adapter: 'fetch',
    env: {
      fetch: (...fetchArguments) =>
        fakes.network.isConnected()
          ? fetch(...fetchArguments)
          : Promise.reject(new TypeError('fetch failed')),
      Request,
      Response,
    },
  };
  const fakes = createFakeDependencies({ apiUrl, httpOptions });
  return fakes;
}

/**
 * Launches the whole app against the real server, signed in as `actor` if given, and returns the
 * phone's fakes. `fakes.network.setConnected(false)` takes it offline.
 */
export async function renderApp(actor, fakes = createPhone()) {
  if (actor) await saveSession(fakes, actor);
  render(<App dependencies={fakes} />);
  return fakes;
}

export function restartApp(fakes) {
  screen.unmount();
  return renderApp(null, fakes);
}
