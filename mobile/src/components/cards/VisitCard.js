import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { joinParts } from '../../utils/formatters';
import { VisitStatusChip } from '../common/Badge';
import { DateTile } from '../common/DateTile';
import { CardRow } from '../common/ListRow';

export function getVisitTitle(t, visit) {
  return visit.description ?? t(`common.visitTitles.${visit.category}`);
}

/** `visit` is a VisitSummary. */
export function VisitCard({ visit, onPress }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const hasNotableStatus = visit.status !== 'scheduled' || visit.isOverdue;
  return (
    <CardRow
      leading={<DateTile instant={visit.scheduledAt} />}
      title={getVisitTitle(t, visit)}
      titleLines={1}
      subtitle={joinParts(formatTime(visit.scheduledAt), visit.property.name)}
      onPress={onPress}
    >
      {hasNotableStatus && <VisitStatusChip visit={visit} />}
    </CardRow>
  );
}
