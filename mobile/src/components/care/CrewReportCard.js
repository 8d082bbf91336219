import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OccupancyRow } from './OccupancyCard';
import { describeChecklistProgress, FindingCard, ReadingRow } from './ReportParts';
import { useVisitReportQuery } from '../../queries/visitReports';
import { Button } from '../common/Button';
import { CardList } from '../common/Card';
import { ListRow } from '../common/ListRow';

const UPCOMING_STATUSES = ['scheduled', 'en_route'];
// A finished report can be corrected until the owner approves it.
const EDITABLE_STATUSES = ['on_site', 'paused', 'finished'];

function ReportRows({ report, isEditable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { visitId, checklist, readings } = report;
  const createOpener = (routeName, params) =>
    isEditable ? () => navigation.navigate(routeName, { visitId, ...params }) : undefined;
  return (
    <CardList>
      <ListRow
        icon="list"
        tone="info"
        title={t('care.checklist.title')}
        subtitle={describeChecklistProgress(t, checklist)}
        onPress={createOpener('Checklist')}
      />
      {readings.map((reading) => (
        <ReadingRow
          key={reading.kind}
          reading={reading}
          onPress={createOpener('ReadingForm', { kind: reading.kind })}
        />
      ))}
    </CardList>
  );
}

/** Occupancy before the visit, then the checklist, readings and findings. It works offline. */
export function CrewReportCard({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = useVisitReportQuery(visit.id).data;
  if (!report) return null;
  const isUpcoming = UPCOMING_STATUSES.includes(visit.status);
  const isEditable = EDITABLE_STATUSES.includes(visit.status);
  return (
    <>
      {(isUpcoming || report.occupancy.length > 0) && (
        <OccupancyRow
          title={t(report.isOccupied ? 'care.stay.occupiedOnVisit' : 'care.stay.emptyOnVisit')}
          isOccupied={report.isOccupied}
          stays={report.occupancy}
        />
      )}
      {!isUpcoming && report.checklist.length > 0 && (
        <ReportRows report={report} isEditable={isEditable} />
      )}
      {report.findings.map((finding) => (
        <FindingCard key={finding.id} finding={finding} />
      ))}
      {isEditable && (
        <Button
          variant="tinted"
          icon="flag"
          label={t('care.finding.flag')}
          onPress={() => navigation.navigate('FindingForm', { visitId: visit.id })}
        />
      )}
    </>
  );
}
