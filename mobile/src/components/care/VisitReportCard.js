import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RESULT_APPEARANCES } from './appearances';
import { describeChecklistProgress, FindingCard, ReadingRow } from './ReportParts';
import { useSession } from '../../context/SessionContext';
import { useFindingRequestMutation, useVisitReportQuery } from '../../queries/visitReports';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, CardList } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { PhotoGrid } from '../common/Photo';
import { Section } from '../common/Section';
import { useAction } from '../common/useAction';

function ChecklistEntry({ label, result }) {
  const { t } = useTranslation();
  const { icon, tone } = RESULT_APPEARANCES[result];
  const color = `${tone}Foreground`;
  const resultText = t(`care.results.${result}`);
  return (
    <Row accessible aria-label={`${label}: ${resultText}`} align="flex-start" gap="sm">
      <Icon name={icon} color={color} />
      <Column flex gap="none">
        <AppText>{label}</AppText>
        {result !== 'ok' && (
          <AppText variant="label" color={color}>
            {resultText}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

function FindingRequestButton({ finding }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutateAsync } = useFindingRequestMutation(finding.id);
  const requesting = useAction(mutateAsync, { successMessage: t('care.finding.requested') });
  const { requestId } = finding;
  return requestId ? (
    <Button
      variant="secondary"
      label={t('care.openRequest')}
      onPress={() => navigation.push('RequestDetail', { requestId })}
    />
  ) : (
    <Button
      variant="tinted"
      icon="document-text"
      label={t('care.finding.request')}
      {...requesting}
    />
  );
}

function ReadingList({ propertyId, readings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = readings
    .filter(({ recorded }) => recorded.photo)
    .map(({ kind, recorded }) => ({ ...recorded.photo, detail: t(`care.kinds.${kind}`) }));
  return (
    <CardList>
      {readings.map((reading) => (
        <ReadingRow
          key={reading.kind}
          reading={reading}
          onPress={() => navigation.navigate('Readings', { propertyId, kind: reading.kind })}
        />
      ))}
      {photos.length > 0 && <PhotoGrid photos={photos} columnCount={2} aspectRatio={4 / 3} />}
    </CardList>
  );
}

/** What the crew reported, for the owner and support. It shows nothing until there is something. */
export function VisitReportCard({ visit }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const report = useVisitReportQuery(visit.id).data;
  if (!report) return null;
  const { checklist, findings } = report;
  const readings = report.readings.filter(({ recorded }) => recorded);
  const hasAnswers = checklist.some(({ result }) => result);
  if (!hasAnswers && readings.length === 0 && findings.length === 0) return null;
  return (
    <Section title={t('care.report')}>
      {findings.map((finding) => (
        <FindingCard key={finding.id} finding={finding}>
          {user.role === 'owner' && <FindingRequestButton finding={finding} />}
        </FindingCard>
      ))}
      {readings.length > 0 && <ReadingList propertyId={report.propertyId} readings={readings} />}
      {hasAnswers && (
        <Card>
          <ListRow
            icon="list"
            tone="info"
            title={t('care.checklist.title')}
            subtitle={describeChecklistProgress(t, checklist)}
          />
          {checklist.map(({ item, label, result }) => (
            <ChecklistEntry key={item} label={label} result={result ?? 'unanswered'} />
          ))}
        </Card>
      )}
    </Section>
  );
}
