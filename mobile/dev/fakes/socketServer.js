const ABNORMAL_CLOSE_CODE = 1006;

/**
 * An in-process emitter with the events of `/ws`, and no business rules. Hand in its
 * `openWebSocket`. It answers `ping` and `join`, and records what the app sends in `receivedFrames`.
 */
export function createFakeSocketServer() {
  const openSockets = new Set();

  function deliverFrame(socket, frame) {
    socket.onmessage?.({ data: JSON.stringify(frame) });
  }

  function handleFrame(socket, frame) {
    server.receivedFrames.push(frame);
    if (server.isSilent) return;
    if (frame.type === 'ping') deliverFrame(socket, { type: 'pong' });
    if (frame.type === 'join' || frame.type === 'reopen') {
      deliverFrame(socket, { type: 'thread_status', threadId: frame.threadId, status: 'open' });
    }
  }

  function completeHandshake(socket) {
    if (!server.isReachable) return socket.onclose?.({ code: ABNORMAL_CLOSE_CODE });
    openSockets.add(socket);
    socket.onopen?.();
  }

  const server = {
    isReachable: true,
    // Keeps connections open but answers nothing, like a link that has dropped silently.
    isSilent: false,
    attemptCount: 0,
    receivedFrames: [],
    openWebSocket() {
      server.attemptCount += 1;
      const socket = {
        send: (data) => handleFrame(socket, JSON.parse(data)),
        close: () => openSockets.delete(socket),
      };
      Promise.resolve(socket).then(completeHandshake);
      return socket;
    },
    emitFrame: (frame) => openSockets.forEach((socket) => deliverFrame(socket, frame)),
    closeConnections: (code = ABNORMAL_CLOSE_CODE) =>
      [...openSockets].forEach((socket) => socket.onclose?.({ code })),
  };
  return server;
}
