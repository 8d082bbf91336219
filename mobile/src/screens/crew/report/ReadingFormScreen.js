import { useTranslation } from 'react-i18next';

import { CameraField } from './CameraField';
import { RatingBadge } from '../../../components/care/ReportParts';
import { ErrorBanner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { SwitchRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Headline } from '../../../components/common/Section';
import { TextField } from '../../../components/forms/Fields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useWriteQueue } from '../../../context/DataContext';
import { useFormatters } from '../../../context/LocaleContext';
import { useVisitReportQuery } from '../../../queries/visitReports';
import { buildReadingOperation } from '../../../services/visitReports';
import { parseReadingValue, rateValue, WATER_METER } from '../../../utils/readings';

function findValueProblem(t, text, { maxValue, previous }, isNewMeter) {
  const value = parseReadingValue(text);
  if (value === null) return t('care.reading.notANumber');
  if (value > maxValue) return t('common.validation.maximum', { max: maxValue });
  if (previous && value < previous.value && !isNewMeter) return t('errors.meter_reading_lower');
  return undefined;
}

function describeExpectation(t, formatDate, { healthyRange, previous }) {
  if (healthyRange) return t('care.reading.healthyRange', healthyRange);
  if (!previous) return t('care.readings.first');
  return t('care.reading.previous', { value: previous.value, date: formatDate(previous.takenAt) });
}

function ReadingForm({ visitId, reading, navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const queue = useWriteQueue();
  const { kind, recorded, healthyRange, previous } = reading;
  const failedOperation = recorded?.operation?.status === 'failed' ? recorded.operation : null;
  const form = useApiForm({
    defaultValues: {
      value: String(recorded?.value ?? ''),
      photos: recorded?.photo ? [recorded.photo] : [],
      isNewMeter: recorded?.isNewMeter ?? false,
    },
    async onSubmit({ value, photos, isNewMeter }) {
      const operation = buildReadingOperation(visitId, {
        kind,
        value: parseReadingValue(value),
        takenAt: recorded?.takenAt ?? new Date().toISOString(),
        photo: photos[0],
        isNewMeter,
      });
      await queue.enqueueOperation(operation, { replacedId: failedOperation?.id });
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  const value = parseReadingValue(form.watch('value'));
  const isRated = healthyRange && value !== null;

  function setIsNewMeter(isNewMeter) {
    form.setValue('isNewMeter', isNewMeter, { shouldDirty: true });
    if (value !== null) form.trigger('value');
  }

  return (
    <Screen
      title={t(`care.kinds.${kind}`)}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <Headline
        title={t(kind === WATER_METER ? 'care.reading.meterHeadline' : 'care.reading.poolHeadline')}
        message={describeExpectation(t, formatDate, reading)}
      />
      <ErrorBanner error={failedOperation && { code: failedOperation.errorCode }} />
      <TextField
        form={form}
        name="value"
        label={t(`care.reading.labels.${kind}`)}
        hint={kind === WATER_METER && t('care.reading.meterHint')}
        inputMode="decimal"
        validate={(text) => findValueProblem(t, text, reading, form.getValues('isNewMeter'))}
        trailing={isRated && <RatingBadge rating={rateValue(value, healthyRange)} />}
      />
      {kind === WATER_METER && (
        <>
          {Boolean(previous || failedOperation) && (
            <Card>
              <SwitchRow
                title={t('care.reading.newMeter')}
                subtitle={t('care.reading.newMeterHint')}
                value={form.watch('isNewMeter')}
                onChange={setIsNewMeter}
              />
            </Card>
          )}
          <CameraField form={form} label={t('care.reading.photo')} maxCount={1} />
        </>
      )}
    </Screen>
  );
}

export function ReadingFormScreen({ navigation, route }) {
  const { visitId, kind } = route.params;
  const query = useVisitReportQuery(visitId);
  if (!query.data) return <Screen query={query} />;
  const reading = query.data.readings.find((candidate) => candidate.kind === kind);
  return <ReadingForm visitId={visitId} reading={reading} navigation={navigation} />;
}
