import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { useDependencies } from './DependenciesContext';
import {
  deleteSession,
  loadSession,
  saveSession,
  saveSessionUser,
} from '../services/sessionStorage';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const dependencies = useDependencies();
  // Undefined until the stored session has loaded.
  const [session, setSession] = useState();

  useEffect(() => {
    // An unreadable keystore leads to sign-in, rather than to a splash screen that stays.
    loadSession(dependencies)
      .catch(() => null)
      .then((storedSession) => setSession(storedSession ?? {}));
  }, [dependencies]);

  const actions = useMemo(
    () => ({
      async startSession(nextSession) {
        await saveSession(dependencies, nextSession);
        setSession(nextSession);
      },
      async endSession({ hasExpired = false } = {}) {
        setSession({ hasExpired });
        await deleteSession(dependencies);
      },
      async setUser(user) {
        setSession((current) => (current.user?.id === user.id ? { ...current, user } : current));
        await saveSessionUser(dependencies, user);
      },
    }),
    [dependencies],
  );
  const value = useMemo(() => ({ ...session, ...actions }), [session, actions]);
  return session ? <SessionContext value={value}>{children}</SessionContext> : null;
}

/** Returns `{user, token, hasExpired, startSession, endSession, setUser}`. */
export function useSession() {
  return useContext(SessionContext);
}
