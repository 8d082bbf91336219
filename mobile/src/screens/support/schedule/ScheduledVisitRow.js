import { useTranslation } from 'react-i18next';

import { getVisitTitle } from '../../../components/cards/VisitCard';
import { AppText } from '../../../components/common/AppText';
import { Badge, VisitStatusChip } from '../../../components/common/Badge';
import { Row } from '../../../components/common/Layout';
import { ListRow } from '../../../components/common/ListRow';
import { useFormatters } from '../../../context/LocaleContext';
import { CATEGORY_APPEARANCES } from '../../../styles/appearances';
import { joinParts } from '../../../utils/formatters';

/** `visit` is a ScheduledVisit. */
export function ScheduledVisitRow({ visit, onPress }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <ListRow
      {...CATEGORY_APPEARANCES[visit.category]}
      title={joinParts(formatTime(visit.scheduledAt), visit.property.name)}
      onPress={onPress}
    >
      <AppText variant="caption" numberOfLines={2}>
        {getVisitTitle(t, visit)}
      </AppText>
      <Row wrap gap="xs">
        {(visit.status !== 'scheduled' || visit.isOverdue) && <VisitStatusChip visit={visit} />}
        {visit.hasOverlap && (
          <Badge tone="warning" icon="warning" label={t('support.schedule.overlap')} />
        )}
      </Row>
    </ListRow>
  );
}
