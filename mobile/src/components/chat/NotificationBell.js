import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadCounts } from '../../queries/notifications';
import { IconButton } from '../common/Button';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notificationCount: count } = useUnreadCounts();
  const label = t('notifications.title');
  return (
    <IconButton
      icon="notifications-outline"
      label={count ? t('common.tabWithUnread', { label, count }) : label}
      hasDot={count > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
