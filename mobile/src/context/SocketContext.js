import { createContext, useContext } from 'react';

/** The signed-in user's `createSocketClient` result. */
export const SocketContext = createContext(null);

export function useSocket() {
  return useContext(SocketContext);
}
