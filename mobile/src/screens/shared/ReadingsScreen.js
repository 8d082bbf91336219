import { useTranslation } from 'react-i18next';

import { READING_APPEARANCES } from '../../components/care/appearances';
import { ReadingChart } from '../../components/care/ReadingChart';
import { RatingBadge } from '../../components/care/ReportParts';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { SegmentedControl } from '../../components/common/Chips';
import { CardRow } from '../../components/common/ListRow';
import { ListScreen } from '../../components/common/ListScreen';
import { EmptyState } from '../../components/common/States';
import { useFormatters } from '../../context/LocaleContext';
import { useReadingsQuery } from '../../queries/homeCare';
import { joinParts } from '../../utils/formatters';
import { getRatedValue, rateReading, WATER_METER } from '../../utils/readings';

const KINDS = [WATER_METER, 'ph', 'chlorine'];
const MAX_PLOTTED_COUNT = 30;

function ChartCard({ kind, readings, healthyRange }) {
  const { t } = useTranslation();
  const plotted = readings
    .filter((reading) => getRatedValue(reading) !== null)
    .slice(0, MAX_PLOTTED_COUNT)
    .reverse();
  if (plotted.length === 0) return null;
  const title = t(`care.readings.chartTitles.${kind}`);
  const legend = t(`care.readings.legends.${kind}`, healthyRange);
  return (
    <Card>
      <AppText variant="section">{title}</AppText>
      <ReadingChart label={title} readings={plotted} healthyRange={healthyRange} />
      <AppText variant="caption">{legend}</AppText>
    </Card>
  );
}

function describeConsumption(t, { litresPerDay, isNewMeter }) {
  if (litresPerDay !== null) return t('care.litresPerDay', { litres: litresPerDay });
  return t(isNewMeter ? 'care.reading.newMeter' : 'care.readings.first');
}

function ReadingCard({ reading, healthyRange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const rating = rateReading(reading, healthyRange);
  return (
    <CardRow
      title={t(`care.values.${reading.kind}`, { value: reading.value })}
      subtitle={joinParts(
        formatDate(reading.takenAt, 'medium'),
        reading.kind === WATER_METER && describeConsumption(t, reading),
      )}
      badge={rating && <RatingBadge rating={rating} />}
    />
  );
}

export function ReadingsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { propertyId, kind = WATER_METER } = route.params;
  const query = useReadingsQuery(propertyId, kind);
  const series = query.data;
  return (
    <ListScreen
      title={t('care.readings.title')}
      query={query}
      items={series?.readings ?? []}
      listHeader={
        <>
          <SegmentedControl
            options={KINDS.map((value) => ({ value, label: t(`care.kinds.${value}`) }))}
            value={kind}
            onChange={(value) => navigation.setParams({ kind: value })}
          />
          {series && <ChartCard kind={kind} {...series} />}
        </>
      }
      renderItem={(reading) => <ReadingCard reading={reading} healthyRange={series.healthyRange} />}
      emptyState={
        <EmptyState
          icon={READING_APPEARANCES[kind].icon}
          title={t('care.readings.empty')}
          message={t(kind === WATER_METER ? 'care.readings.emptyMeter' : 'care.readings.emptyPool')}
        />
      }
    />
  );
}
