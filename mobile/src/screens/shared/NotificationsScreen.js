import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { IconButton } from '../../components/common/Button';
import { Row } from '../../components/common/Layout';
import { CardRow } from '../../components/common/ListRow';
import { ListScreen } from '../../components/common/ListScreen';
import { EmptyState } from '../../components/common/States';
import { useIsVisible } from '../../components/common/useIsVisible';
import { TOPIC_APPEARANCES } from '../../components/notifications/topicAppearances';
import { useOpenNotification } from '../../components/notifications/useOpenNotification';
import { useFormatters } from '../../context/LocaleContext';
import {
  useMarkNotificationsReadMutation,
  useNotificationsQuery,
} from '../../queries/notifications';
import { SPACING } from '../../styles/tokens';

/** Marks the feed as read, and returns the ids that were unread when this screen received them. */
function useNewNotificationIds({ data: notifications = [], isFetchedAfterMount }) {
  const { mutate: markNotificationsRead } = useMarkNotificationsReadMutation();
  const isVisible = useIsVisible();
  const [newIds, setNewIds] = useState([]);
  const unreadIds = isFetchedAfterMount
    ? notifications.filter(({ readAt }) => !readAt).map(({ id }) => id)
    : [];
  if (unreadIds.some((id) => !newIds.includes(id))) setNewIds([...newIds, ...unreadIds]);

  const lastId = isFetchedAfterMount && notifications[0]?.id;
  useEffect(() => {
    if (lastId && isVisible) markNotificationsRead(lastId);
  }, [lastId, isVisible, markNotificationsRead]);
  return newIds;
}

function NotificationCard({ notification, isNew, onPress }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  return (
    <CardRow
      {...TOPIC_APPEARANCES[notification.topic]}
      title={notification.title}
      subtitle={notification.body}
      onPress={onPress}
    >
      <Row wrap gap="sm" style={{ marginTop: SPACING.xs }}>
        {isNew && <Badge label={t('notifications.new')} />}
        <AppText variant="micro" color="textSecondary">
          {formatAge(notification.createdAt)}
        </AppText>
      </Row>
    </CardRow>
  );
}

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useNotificationsQuery();
  const newIds = useNewNotificationIds(query);
  const openNotification = useOpenNotification();
  return (
    <ListScreen
      title={t('notifications.title')}
      headerAction={
        <IconButton
          icon="options-outline"
          label={t('notifications.settings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
      query={query}
      renderItem={(notification) => (
        <NotificationCard
          notification={notification}
          isNew={newIds.includes(notification.id)}
          onPress={() => openNotification(notification)}
        />
      )}
      emptyState={
        <EmptyState
          icon="notifications"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
        />
      }
    />
  );
}
