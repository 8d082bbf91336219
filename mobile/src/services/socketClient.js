const FIRST_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;
export const HEARTBEAT_INTERVAL_MS = 20_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

/**
 * Keeps one WebSocket open, and passes each frame to `onFrame`. `onResume` is called when a
 * connection opens after an interruption, during which frames may have been missed.
 */
export function createSocketClient({ apiUrl, token, openWebSocket }) {
  const url = `${apiUrl.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(token)}`;
  const joinedThreadIds = new Set();
  let handlers = null;
  let socket = null;
  let isOpen = false;
  let isAwaitingFrame = false;
  let failureCount = 0;
  let reconnectTimer;
  let heartbeatTimer;

  function sendFrame(frame) {
    if (isOpen) socket.send(JSON.stringify(frame));
  }

  function closeSocket() {
    clearTimeout(reconnectTimer);
    clearInterval(heartbeatTimer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
    isOpen = false;
  }

  function scheduleReconnection() {
    closeSocket();
    const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // The jitter spreads out the clients of a restarted server.
    reconnectTimer = setTimeout(openSocket, delayMs * (0.5 + Math.random() / 2));
  }

  /** A link that the network dropped silently raises no close event. */
  function checkHeartbeat() {
    if (isAwaitingFrame) return scheduleReconnection();
    isAwaitingFrame = true;
    sendFrame({ type: 'ping' });
  }

  function openSocket() {
    closeSocket();
    socket = openWebSocket(url);
    isAwaitingFrame = true;
    heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);
    socket.onopen = () => {
      isOpen = true;
      isAwaitingFrame = false;
      joinedThreadIds.forEach((threadId) => sendFrame({ type: 'join', threadId }));
      if (failureCount > 0) handlers.onResume();
    };
    socket.onmessage = ({ data }) => {
      isAwaitingFrame = false;
      failureCount = 0;
      handlers.onFrame(JSON.parse(data));
    };
    // A close event follows every error.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      scheduleReconnection();
      if (code === UNAUTHENTICATED_CLOSE_CODE) handlers.onUnauthorized();
    };
  }

  return {
    /** Returns the function that disconnects for good. */
    connect(nextHandlers) {
      handlers = nextHandlers;
      openSocket();
      return closeSocket;
    },
    /** Skips the backoff, and replaces a connection that may have died while the app slept. */
    reconnect() {
      failureCount = 1;
      openSocket();
    },
    /** Returns the function that stops rejoining the thread after a reconnection. */
    joinThread(threadId) {
      joinedThreadIds.add(threadId);
      sendFrame({ type: 'join', threadId });
      return () => void joinedThreadIds.delete(threadId);
    },
  };
}
