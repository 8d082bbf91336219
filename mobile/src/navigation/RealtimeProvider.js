import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useOpenNotification } from '../components/notifications/useOpenNotification';
import { useDataLayer } from '../context/DataContext';
import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import { SocketContext } from '../context/SocketContext';
import { createFrameHandler } from '../queries/liveUpdates';
import { useDeviceRegistration } from '../queries/notifications';
import { invalidateResources } from '../services/invalidation';
import { showNotification } from '../services/notifications';
import { createSocketClient } from '../services/socketClient';

function useSocketConnection() {
  const dependencies = useDependencies();
  const { token, user } = useSession();
  const { connectivity } = useDataLayer();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const [socket] = useState(() => createSocketClient({ ...dependencies, token }));

  useEffect(() => {
    const applyFrame = createFrameHandler(queryClient);

    function handleFrame(frame) {
      if (frame.type !== 'notification') return applyFrame(frame);
      const { routes, index } = navigation.getState() ?? {};
      const isThreadOnScreen = routes?.[index].params?.threadId === frame.resourceId;
      if (isThreadOnScreen && AppState.currentState !== 'background') return;
      // The feed holds the notification, whether or not the system shows it.
      showNotification(dependencies, user.id, frame).catch(() => {});
    }

    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') socket.reconnect();
    });
    const stopFunctions = [
      socket.connect({
        onFrame: handleFrame,
        onResume: () => queryClient.invalidateQueries(),
        // The 401 of this call ends the session.
        onUnauthorized: () => invalidateResources(queryClient, ['me']),
      }),
      connectivity.subscribe((isOnline) => isOnline && socket.reconnect()),
      () => appStateSubscription.remove(),
    ];
    return () => stopFunctions.forEach((stopFunction) => stopFunction());
  }, [socket, dependencies, connectivity, queryClient, navigation, user.id]);

  return socket;
}

function useSystemNotifications() {
  const { pushService } = useDependencies();
  const queryClient = useQueryClient();
  const { subscribeToClose } = useDataLayer();
  const openNotification = useOpenNotification();
  useDeviceRegistration();

  useEffect(
    () => pushService.onNotificationPress(openNotification),
    [pushService, openNotification],
  );
  useEffect(
    () => pushService.onNotification(() => invalidateResources(queryClient, ['notifications'])),
    [pushService, queryClient],
  );
  // The next account on this phone must not see them.
  useEffect(
    () => subscribeToClose(() => pushService.dismissNotifications()),
    [subscribeToClose, pushService],
  );
}

export function RealtimeProvider({ children }) {
  useSystemNotifications();
  return <SocketContext value={useSocketConnection()}>{children}</SocketContext>;
}
