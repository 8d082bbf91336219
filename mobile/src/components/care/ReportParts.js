// The parts of a visit report that its author and its readers both see.
import { useTranslation } from 'react-i18next';

import { RATING_APPEARANCES, READING_APPEARANCES } from './appearances';
import { CATEGORY_APPEARANCES } from '../../styles/appearances';
import { rateReading } from '../../utils/readings';
import { AppText } from '../common/AppText';
import { Badge, StatusChip } from '../common/Badge';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { PhotoGrid } from '../common/Photo';

export function RatingBadge({ rating }) {
  const { t } = useTranslation();
  return <Badge label={t(`care.ratings.${rating}`)} {...RATING_APPEARANCES[rating]} />;
}

export function describeChecklistProgress(t, checklist) {
  const doneCount = checklist.filter(({ result }) => result).length;
  return t('care.checklist.progress', { doneCount, total: checklist.length });
}

function renderReadingBadge({ recorded, healthyRange }) {
  if (recorded?.operation)
    return <StatusChip kind="operation" status={recorded.operation.status} />;
  const rating = recorded && rateReading(recorded, healthyRange);
  return rating && <RatingBadge rating={rating} />;
}

export function ReadingRow({ reading, onPress }) {
  const { t } = useTranslation();
  const { kind, recorded } = reading;
  return (
    <ListRow
      {...READING_APPEARANCES[kind]}
      title={t(`care.kinds.${kind}`)}
      subtitle={
        recorded ? t(`care.values.${kind}`, { value: recorded.value }) : t('care.reading.missing')
      }
      badge={renderReadingBadge(reading)}
      onPress={onPress}
    />
  );
}

/** `children` go below the photos. */
export function FindingCard({ finding, children }) {
  const { t } = useTranslation();
  const { category, urgency, operation } = finding;
  return (
    <Card>
      <ListRow
        {...CATEGORY_APPEARANCES[category]}
        title={t('care.finding.title')}
        subtitle={t(`common.categories.${category}`)}
        badge={
          operation ? (
            <StatusChip kind="operation" status={operation.status} />
          ) : (
            <StatusChip kind="urgency" status={urgency} />
          )
        }
      />
      <AppText>{finding.note}</AppText>
      <PhotoGrid photos={finding.photos} />
      {children}
    </Card>
  );
}
