import { useTranslation } from 'react-i18next';

import { DateField } from '../../../components/forms/Fields';

/** The `startDate` and `endDate` of `form`. `validateEndDate` adds a check of the latter. */
export function PeriodFields({ form, maximumDate, validateEndDate }) {
  const { t } = useTranslation();
  const startDate = form.watch('startDate');
  return (
    <>
      <DateField
        form={form}
        name="startDate"
        label={t('care.period.start')}
        maximumDate={maximumDate}
      />
      <DateField
        form={form}
        name="endDate"
        label={t('care.period.end')}
        minimumDate={startDate ?? undefined}
        maximumDate={maximumDate}
        validate={(endDate) =>
          endDate < form.getValues('startDate')
            ? t('care.period.endBeforeStart')
            : validateEndDate?.(endDate)
        }
      />
    </>
  );
}
