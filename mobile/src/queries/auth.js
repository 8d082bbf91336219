import { useEffect } from 'react';

import { useApiMutation, useApiQuery } from './base';
import { useDataLayer } from '../context/DataContext';
import { useSession } from '../context/SessionContext';
import * as authService from '../services/auth';

/** `openSession` is one of the auth service's calls that return `{token, user}`. */
function useSessionMutation(openSession) {
  const { startSession } = useSession();
  return useApiMutation({ sendData: openSession, onSuccess: startSession });
}

export function useSignUpMutation() {
  return useSessionMutation(authService.signUp);
}

export function useSignInMutation() {
  return useSessionMutation(authService.signIn);
}

export function useConfirmPasswordResetMutation() {
  return useSessionMutation(authService.confirmPasswordReset);
}

export function useAcceptInvitationMutation() {
  return useSessionMutation(authService.acceptInvitation);
}

export function useRequestPasswordResetMutation() {
  return useApiMutation({ sendData: authService.requestPasswordReset });
}

/** Keeps the session's user equal to the server's. A change to the 'me' resource refetches it. */
export function useCurrentUserSync() {
  const { setUser } = useSession();
  const { data: user } = useApiQuery({
    queryKey: ['me'],
    fetchData: authService.fetchCurrentUser,
    isPersisted: false,
  });
  useEffect(() => {
    if (user) setUser(user);
  }, [user, setUser]);
}

/**
 * Signs out, also without a connection, and erases the cache and the drafts. Unsent operations stay
 * for this user's next sign-in, unless `discardsOperations` is set.
 */
export function useEndSession() {
  const { api, queue, drafts, closeSession } = useDataLayer();
  return async ({ discardsOperations = false } = {}) => {
    if (discardsOperations) {
      await Promise.all(queue.getOperations().map(({ id }) => queue.discardOperation(id)));
    }
    await Promise.all([closeSession(), drafts.eraseDrafts()]);
    // A token that cannot be revoked now is gone from the phone, and expires on the server.
    authService.signOut(api).catch(() => {});
  };
}
