// The production PushService. It shows local notifications, and contacts no push vendor.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as BackgroundTask from 'expo-background-task';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';

export const NOTIFICATION_TASK_NAME = 'fetchNotifications';
// The shortest interval that Android allows. iOS chooses its own, which is usually longer.
const TASK_INTERVAL_MINUTES = 15;
const TOKEN_STORAGE_KEY = 'deviceToken';
const ANDROID_CHANNEL_ID = 'updates';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function convertNotification({ request: { identifier, content } }) {
  return { id: identifier, title: content.title, body: content.body, ...content.data };
}

export const pushService = {
  /** Asks for permission, schedules the background fetch and returns this installation's token. */
  async register() {
    // Android 13 shows its permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Jacaranda',
      importance: Notifications.AndroidImportance.HIGH,
    });
    // Android 13 reports the status 'denied', not 'undetermined', before it has ever asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
    // Expo Go and the iOS simulator run no background tasks.
    if ((await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available) {
      await BackgroundTask.registerTaskAsync(NOTIFICATION_TASK_NAME, {
        minimumInterval: TASK_INTERVAL_MINUTES,
      });
    }
    const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
    return token;
  },
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  showNotification: ({ id, title, body, resource, resourceId }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { resource, resourceId } },
      trigger: { channelId: ANDROID_CHANNEL_ID },
    }),
  dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
  onNotification(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(convertNotification(notification)),
    );
    return () => subscription.remove();
  },
  /** `listener` is also called for the press that launched the app. */
  onNotificationPress(listener) {
    function handleResponse(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(convertNotification(response.notification));
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
