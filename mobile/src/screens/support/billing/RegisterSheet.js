import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { ChipGroup } from '../../../components/common/Chips';
import { Sheet } from '../../../components/common/Sheet';
import { DateField } from '../../../components/forms/Fields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { useShareDownloadMutation } from '../../../queries/files';
import { getRegisterDownload } from '../../../services/invoices';
import { addDays, countDaysBetween, getBusinessDate } from '../../../utils/dates';

const MAX_PERIOD_DAYS = 366;

/** The period of `monthCount` months that contains `date`, aligned to the calendar year. */
function getPeriod(date, monthCount) {
  const [year, month] = date.split('-').map(Number);
  const firstMonthIndex = month - 1 - ((month - 1) % monthCount);
  const getMonthStart = (index) => new Date(Date.UTC(year, index)).toISOString().slice(0, 10);
  return {
    startDate: getMonthStart(firstMonthIndex),
    endDate: addDays(getMonthStart(firstMonthIndex + monthCount), -1),
  };
}

function listPresets(today) {
  const getPreviousPeriod = (monthCount) =>
    getPeriod(addDays(getPeriod(today, monthCount).startDate, -1), monthCount);
  return {
    thisQuarter: getPeriod(today, 3),
    lastMonth: getPreviousPeriod(1),
    lastQuarter: getPreviousPeriod(3),
    lastYear: getPreviousPeriod(12),
  };
}

export function RegisterSheet({ onClose }) {
  const { t } = useTranslation();
  const shareDownload = useShareDownloadMutation();
  const presets = listPresets(getBusinessDate());
  const form = useApiForm({
    defaultValues: presets.thisQuarter,
    onSubmit: (period) => shareDownload.mutateAsync(getRegisterDownload(period)),
  });
  const { startDate, endDate } = form.watch();
  const names = Object.keys(presets);

  function validateEndDate(date) {
    const dayCount = countDaysBetween(form.getValues('startDate'), date);
    const isValid = dayCount >= 0 && dayCount < MAX_PERIOD_DAYS;
    return isValid ? undefined : t('errors.invalid_register_period');
  }

  return (
    <Sheet title={t('billing.register.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('billing.register.message')}</AppText>
      <ChipGroup
        options={names.map((value) => ({ value, label: t(`billing.register.${value}`) }))}
        value={names.find(
          (name) => presets[name].startDate === startDate && presets[name].endDate === endDate,
        )}
        onChange={(name) => form.reset(presets[name])}
      />
      <DateField form={form} name="startDate" label={t('billing.register.startDate')} />
      <DateField
        form={form}
        name="endDate"
        label={t('billing.register.endDate')}
        validate={validateEndDate}
      />
      <SubmitButton form={form} icon="download" label={t('billing.register.export')} />
    </Sheet>
  );
}
