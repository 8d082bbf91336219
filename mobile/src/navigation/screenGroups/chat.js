import { NewThreadScreen } from '../../screens/shared/NewThreadScreen';
import { NotificationSettingsScreen } from '../../screens/shared/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/shared/NotificationsScreen';
import { ThreadScreen } from '../../screens/shared/ThreadScreen';

export const chatScreens = {
  shared: {
    Thread: ThreadScreen,
    NewThread: NewThreadScreen,
    Notifications: NotificationsScreen,
    NotificationSettings: NotificationSettingsScreen,
  },
};
