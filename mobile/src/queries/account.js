import { useEndSession } from './auth';
import { useApiMutation, useApiQuery } from './base';
import { useSession } from '../context/SessionContext';
import * as accountService from '../services/account';
import { accountKeys } from '../services/account';

/** `sendData` is one of the account service's calls that return the user. */
function useUserMutation(sendData) {
  const { setUser } = useSession();
  return useApiMutation({ sendData, resources: ['me'], onSuccess: setUser });
}

export function useUpdateProfileMutation() {
  return useUserMutation(accountService.updateProfile);
}

export function useRequestEmailChangeMutation() {
  return useUserMutation(accountService.requestEmailChange);
}

export function useCancelEmailChangeMutation() {
  return useUserMutation(accountService.cancelEmailChange);
}

export function useConfirmEmailMutation() {
  return useUserMutation(accountService.confirmEmail);
}

export function useSendConfirmationCodeMutation() {
  return useApiMutation({ sendData: accountService.sendConfirmationCode });
}

export function useChangePasswordMutation() {
  return useApiMutation({ sendData: accountService.changePassword, resources: ['me'] });
}

export function useLatestExportQuery() {
  return useApiQuery({
    queryKey: accountKeys.exports,
    fetchData: accountService.fetchLatestExport,
    isPersisted: false,
  });
}

export function useRequestExportMutation() {
  return useApiMutation({ sendData: accountService.requestExport, resources: ['me'] });
}

export function useDeleteAccountMutation() {
  const endSession = useEndSession();
  return useApiMutation({
    sendData: accountService.deleteAccount,
    onSuccess: () => endSession({ discardsOperations: true }),
  });
}
