import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getThreadTitle } from './threadLabels';
import { useFormatters } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useQueuedMessages } from '../../queries/messages';
import { CATEGORY_APPEARANCES } from '../../styles/appearances';
import { RADII, SPACING } from '../../styles/tokens';
import { getBusinessDate } from '../../utils/dates';
import { getFirstName, joinParts } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Badge, StatusChip } from '../common/Badge';
import { Card } from '../common/Card';
import { IconTile } from '../common/Icon';
import { Column, Row } from '../common/Layout';

const SUPPORT_APPEARANCE = { icon: 'headset', tone: 'brand' };

export function getThreadAppearance(thread) {
  return CATEGORY_APPEARANCES[thread.category] ?? SUPPORT_APPEARANCE;
}

function formatPreview(t, message, user) {
  if (!message) return t('chat.noMessages');
  const content = message.text ?? (message.imageWidth ? t('chat.photo') : message.fileName);
  const senderName = getFirstName(message.senderName ?? t(`chat.roles.${message.senderRole}`));
  return `${message.senderId === user.id ? t('chat.you') : senderName}: ${content}`;
}

export function ThreadCard({ thread, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { user } = useSession();
  const { formatAge, formatDate } = useFormatters();
  const [queuedMessage] = useQueuedMessages(thread.id);
  const { lastMessageAt, unreadCount } = thread;
  const isToday = lastMessageAt && getBusinessDate(lastMessageAt) === getBusinessDate();

  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconTile {...getThreadAppearance(thread)} />
        <Column flex gap="none">
          <Row gap="sm" justify="space-between">
            <AppText variant="row" numberOfLines={1}>
              {getThreadTitle(t, thread, user)}
            </AppText>
            {lastMessageAt && (
              <AppText variant="micro" color="textSecondary" style={styles.time}>
                {isToday ? formatAge(lastMessageAt) : formatDate(lastMessageAt, 'short')}
              </AppText>
            )}
          </Row>
          <AppText variant="caption" color="brandForeground" numberOfLines={1}>
            {joinParts(thread.propertyName, thread.subject)}
          </AppText>
          <Row gap="sm" justify="space-between">
            <AppText variant={unreadCount ? 'label' : 'caption'} numberOfLines={2}>
              {formatPreview(t, thread.lastMessage, user)}
            </AppText>
            {unreadCount > 0 && (
              <View aria-label={t('chat.unreadCount', { count: unreadCount })} style={styles.count}>
                <AppText variant="micro" color="onBrand">
                  {unreadCount}
                </AppText>
              </View>
            )}
          </Row>
          <Row wrap gap="sm">
            {thread.status === 'closed' && (
              <Badge tone="neutral" icon="lock-closed" label={t('chat.closed')} />
            )}
            {queuedMessage && <StatusChip kind="operation" status={queuedMessage.status} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  time: { flexShrink: 0 },
  count: {
    alignItems: 'center',
    minWidth: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.brand,
  },
}));
