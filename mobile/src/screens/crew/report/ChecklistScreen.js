import { useTranslation } from 'react-i18next';

import { RESULT_APPEARANCES } from '../../../components/care/appearances';
import { describeChecklistProgress } from '../../../components/care/ReportParts';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { SegmentedControl } from '../../../components/common/Chips';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Layout';
import { ProgressBar } from '../../../components/common/Progress';
import { Screen } from '../../../components/common/Screen';
import { Headline } from '../../../components/common/Section';
import { useAction } from '../../../components/common/useAction';
import { useWriteQueue } from '../../../context/DataContext';
import { useVisitReportQuery } from '../../../queries/visitReports';
import { getEnumValues } from '../../../services/apiRules';
import { buildAnswerOperation } from '../../../services/visitReports';

function ChecklistItem({ visitId, entry, onFlag }) {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const answering = useAction((result) =>
    queue.enqueueOperation(buildAnswerOperation(visitId, entry, result)),
  );
  const { icon, tone } = RESULT_APPEARANCES[entry.result ?? 'unanswered'];
  return (
    <Card role="group" aria-label={entry.label}>
      <Row gap="sm">
        <Icon name={icon} color={`${tone}Foreground`} />
        <AppText variant="row">{entry.label}</AppText>
      </Row>
      <SegmentedControl
        options={getEnumValues('ChecklistResult').map((value) => ({
          value,
          label: t(`care.results.${value}`),
        }))}
        value={entry.result}
        onChange={answering.onPress}
      />
      {entry.result === 'problem' && (
        <Button
          isCompact
          variant="secondary"
          icon="camera"
          label={t('care.checklist.addFinding')}
          onPress={onFlag}
        />
      )}
    </Card>
  );
}

export function ChecklistScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { visitId } = route.params;
  return (
    <Screen
      title={t('care.checklist.title')}
      query={useVisitReportQuery(visitId)}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      {({ checklist }) => (
        <>
          <Headline
            title={describeChecklistProgress(t, checklist)}
            message={t('care.checklist.message')}
          />
          <ProgressBar
            progress={checklist.filter(({ result }) => result).length / checklist.length}
          />
          {checklist.map((entry) => (
            <ChecklistItem
              key={entry.item}
              visitId={visitId}
              entry={entry}
              onFlag={() => navigation.navigate('FindingForm', { visitId })}
            />
          ))}
        </>
      )}
    </Screen>
  );
}
