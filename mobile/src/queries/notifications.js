import { useApiMutation, useApiQuery, usePagedQuery } from './base';
import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import * as notificationService from '../services/notifications';
import { notificationKeys } from '../services/notifications';

const NO_UNREAD_COUNTS = { threadCount: 0, notificationCount: 0 };

export function useNotificationsQuery() {
  return usePagedQuery({
    queryKey: notificationKeys.feed,
    fetchPage: notificationService.fetchNotifications,
    // The server renders the texts in the account's language.
    dependsOn: ['me'],
  });
}

export function useUnreadCounts() {
  const { data } = useApiQuery({
    queryKey: notificationKeys.unreadCounts,
    fetchData: notificationService.fetchUnreadCounts,
    dependsOn: ['threads', 'visits'],
  });
  return data ?? NO_UNREAD_COUNTS;
}

export function useMarkNotificationsReadMutation() {
  return useApiMutation({
    sendData: notificationService.markNotificationsRead,
    resources: ['notifications'],
  });
}

export function useSaveNotificationSettingsMutation() {
  const { setUser } = useSession();
  return useApiMutation({
    sendData: notificationService.saveNotificationSettings,
    resources: ['me'],
    onSuccess: (user) => setUser(user),
  });
}

/** Like every query, it is refetched when the app returns from the phone's settings. */
export function useNotificationPermissionQuery() {
  const { pushService } = useDependencies();
  return useApiQuery({
    queryKey: ['notificationPermission'],
    fetchData: () => pushService.hasPermission(),
    isPersisted: false,
  });
}

/** Registers this phone once per launch. As a query, it is retried on reconnection. */
export function useDeviceRegistration() {
  const { pushService } = useDependencies();
  useApiQuery({
    queryKey: ['devices'],
    fetchData: async (api) => notificationService.registerDevice(api, await pushService.register()),
    staleTime: 'static',
    isPersisted: false,
  });
}
