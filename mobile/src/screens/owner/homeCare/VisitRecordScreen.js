import { useTranslation } from 'react-i18next';

import { PeriodFields } from './PeriodFields';
import { Screen } from '../../../components/common/Screen';
import { Headline } from '../../../components/common/Section';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { useShareDownloadMutation } from '../../../queries/files';
import { buildVisitRecordDownload } from '../../../services/homeCare';
import { addDays, countDaysBetween, getBusinessDate } from '../../../utils/dates';

// The server's limit. A native download does not expose the reason of a refusal.
const MAX_PERIOD_DAYS = 366;
const DEFAULT_PERIOD_DAYS = 365;

export function VisitRecordScreen({ route }) {
  const { t } = useTranslation();
  const today = getBusinessDate();
  const { mutateAsync: shareDownload } = useShareDownloadMutation();
  const form = useApiForm({
    defaultValues: { startDate: addDays(today, -DEFAULT_PERIOD_DAYS), endDate: today },
    onSubmit: (period) => shareDownload(buildVisitRecordDownload(route.params.propertyId, period)),
  });
  const checkPeriodLength = (endDate) =>
    countDaysBetween(form.getValues('startDate'), endDate) > MAX_PERIOD_DAYS
      ? t('errors.period_too_long')
      : undefined;
  return (
    <Screen
      title={t('care.record.title')}
      footer={<SubmitButton form={form} icon="share-outline" label={t('care.record.share')} />}
    >
      <Headline title={t('care.record.headline')} message={t('care.record.message')} />
      <PeriodFields form={form} maximumDate={today} validateEndDate={checkPeriodLength} />
    </Screen>
  );
}
