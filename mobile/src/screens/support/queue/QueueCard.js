import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getDeliveryType, QUEUE_ITEM_KINDS } from './queueItemKinds';
import { AppText } from '../../../components/common/AppText';
import { Badge, StatusChip } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Layout';
import { ListRow } from '../../../components/common/ListRow';
import { useAction } from '../../../components/common/useAction';
import { useFormatters } from '../../../context/LocaleContext';
import { useRetryDeliveryMutation } from '../../../queries/staffQueue';
import { CATEGORY_APPEARANCES } from '../../../styles/appearances';
import { SIZES } from '../../../styles/tokens';
import { joinParts } from '../../../utils/formatters';
import { useCheckInFlagTitle } from '../jobs/useCheckInFlagTitle';

const KINDS_WITH_VISIT_TIME = ['unassigned_visit', 'day_off_visit', 'overdue_visit'];

function useItemTexts(item) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const getFlagTitle = useCheckInFlagTitle();
  const subtitle = joinParts(item.propertyName, item.personName);
  if (item.checkInFlag) return { title: getFlagTitle(item.checkInFlag, item.distanceM), subtitle };
  if (item.category) {
    return { title: item.subject ?? t(`common.visitTitles.${item.category}`), subtitle };
  }
  const title = t(`support.queue.titles.${item.kind}`, {
    amount: formatCents(item.totalCents),
    name: item.personName,
  });
  const subtitles = {
    unanswered_chat: item.subject,
    stopped_delivery: t(`support.queue.deliveries.${getDeliveryType(item.subject)}`),
  };
  return { title, subtitle: subtitles[item.kind] ?? joinParts(item.subject, subtitle) };
}

function QueueCardContent({ item, now, ...cardProps }) {
  const { t } = useTranslation();
  const { formatAge, formatDateTime } = useFormatters();
  const { action, icon, tone, badgeTone } = QUEUE_ITEM_KINDS[item.kind];
  const isUrgent = item.urgency !== 'normal';
  return (
    <Card {...cardProps}>
      <ListRow
        {...(icon ? { icon, tone } : CATEGORY_APPEARANCES[item.category])}
        {...useItemTexts(item)}
        titleLines={2}
      >
        {(isUrgent || badgeTone) && (
          <Row wrap gap="xs">
            {isUrgent && <StatusChip kind="urgency" status={item.urgency} />}
            {badgeTone && <Badge tone={badgeTone} label={t(`support.queue.badges.${item.kind}`)} />}
          </Row>
        )}
      </ListRow>
      <Row wrap gap="xs" justify="space-between">
        <AppText variant="caption">
          {KINDS_WITH_VISIT_TIME.includes(item.kind)
            ? formatDateTime(item.scheduledAt)
            : formatAge(item.waitingSince, now)}
        </AppText>
        <Row gap="xs">
          <AppText variant="row" color="brandForeground">
            {t(`support.actions.${action}`)}
          </AppText>
          <Icon name={action === 'retry' ? 'refresh' : 'arrow-forward'} size={SIZES.smallIcon} />
        </Row>
      </Row>
    </Card>
  );
}

function DeliveryCard(props) {
  const { t } = useTranslation();
  const { mutateAsync } = useRetryDeliveryMutation(props.item.id);
  const retry = useAction(mutateAsync, { successMessage: t('support.queue.retried') });
  return <QueueCardContent {...props} disabled={retry.isLoading} onPress={retry.onPress} />;
}

/** A QueueItem. The whole card performs or opens its next action. */
export function QueueCard(props) {
  const navigation = useNavigation();
  const { getRoute } = QUEUE_ITEM_KINDS[props.item.kind];
  if (!getRoute) return <DeliveryCard {...props} />;
  return (
    <QueueCardContent {...props} onPress={() => navigation.navigate(...getRoute(props.item))} />
  );
}
