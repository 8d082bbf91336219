/** Shown notifications collect in `notifications`. A press with no listener is a cold start. */
export function createFakePushService() {
  const receiptListeners = new Set();
  let pressListener = null;
  let launchNotification = null;
  return {
    isPermitted: true,
    notifications: [],
    register: async () => 'fake-device-token',
    async hasPermission() {
      return this.isPermitted;
    },
    async showNotification(notification) {
      this.notifications.push(notification);
      receiptListeners.forEach((listener) => listener(notification));
    },
    async dismissNotifications() {
      this.notifications = [];
    },
    onNotification(listener) {
      receiptListeners.add(listener);
      return () => void receiptListeners.delete(listener);
    },
    onNotificationPress(listener) {
      pressListener = listener;
      if (launchNotification) listener(launchNotification);
      launchNotification = null;
      return () => void (pressListener = null);
    },
    pressNotification(notification) {
      if (pressListener) pressListener(notification);
      else launchNotification = notification;
    },
  };
}

export function createFakeLocationUpdates() {
  return {
    isStarted: false,
    async startUpdates() {
      this.isStarted = true;
    },
    async stopUpdates() {
      this.isStarted = false;
    },
  };
}

/** Sockets are real, but follow the fake `network`. `socketServer.js` has an in-process stand-in. */
export function createFakeRealtimeDependencies({ network }) {
  const sockets = [];
  function openWebSocket(url) {
    const socket = new WebSocket(url);
    sockets.push(socket);
    const unsubscribe = network.subscribe((isConnected) => isConnected || socket.close());
    socket.addEventListener('close', unsubscribe);
    socket.addEventListener('error', () => {});
    if (!network.isConnected()) socket.close();
    return socket;
  }
  return {
    sockets,
    openWebSocket,
    pushService: createFakePushService(),
    locationUpdates: createFakeLocationUpdates(),
  };
}
