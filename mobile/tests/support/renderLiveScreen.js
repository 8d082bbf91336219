import { createFakePhone, renderScreen } from './renderScreen';
import { createFakeSocketServer } from '../../dev/fakes/socketServer';
import { RealtimeProvider } from '../../src/navigation/RealtimeProvider';

/** Renders a screen with the in-process socket server, which it adds to the result. */
export async function renderLiveScreen(ScreenComponent, { params, phone, ...phoneOptions }) {
  const socketServer = createFakeSocketServer();
  const livePhone = phone ?? (await createFakePhone(phoneOptions));
  livePhone.fakes.openWebSocket = socketServer.openWebSocket;
  const LiveScreen = (props) => (
    <RealtimeProvider>
      <ScreenComponent {...props} />
    </RealtimeProvider>
  );
  return { ...(await renderScreen(LiveScreen, { params, phone: livePhone })), socketServer };
}
