import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button, IconButton } from '../../components/common/Button';
import { CardRow } from '../../components/common/ListRow';
import { ListScreen } from '../../components/common/ListScreen';
import { Headline } from '../../components/common/Section';
import { Sheet } from '../../components/common/Sheet';
import { EmptyState } from '../../components/common/States';
import { useAction } from '../../components/common/useAction';
import { DateField } from '../../components/forms/Fields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useApiForm } from '../../components/forms/useApiForm';
import { useFormatters } from '../../context/LocaleContext';
import {
  useCreateDaysOffMutation,
  useDaysOffQuery,
  useDeleteDaysOffMutation,
} from '../../queries/schedule';
import { countDaysBetween, getBusinessDate } from '../../utils/dates';

function PeriodSheet({ crewId, onClose }) {
  const { t } = useTranslation();
  const today = getBusinessDate();
  const { mutateAsync } = useCreateDaysOffMutation();
  const form = useApiForm({
    schemaName: 'DaysOffInput',
    defaultValues: { startDate: today, endDate: null },
    async onSubmit({ startDate, endDate }) {
      await mutateAsync({ crewId, startDate, endDate: endDate ?? startDate });
      onClose();
    },
  });
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  return (
    <Sheet title={t('support.daysOff.add')} onClose={onClose}>
      <DateField
        form={form}
        name="startDate"
        label={t('support.daysOff.firstDay')}
        minimumDate={today}
      />
      <DateField
        form={form}
        name="endDate"
        rules={{ required: false }}
        label={t('support.daysOff.lastDay')}
        hint={t('support.daysOff.lastDayHint')}
        minimumDate={startDate}
        isClearable
      />
      <AppText variant="caption">{t('support.daysOff.bookedVisits')}</AppText>
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}

function PeriodCard({ period: { id, startDate, endDate } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dates = [...new Set([startDate, endDate])]
    .map((date) => formatDate(date, 'weekdayShort'))
    .join(' – ');
  const removal = useAction(useDeleteDaysOffMutation(id).mutateAsync, {
    confirmation: {
      title: t('support.daysOff.removeTitle'),
      message: dates,
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
  });
  return (
    <CardRow
      icon="bed"
      title={dates}
      subtitle={t('support.daysOff.dayCount', { count: countDaysBetween(startDate, endDate) + 1 })}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`${t('common.remove')}: ${dates}`}
          disabled={removal.isLoading}
          onPress={removal.onPress}
        />
      }
    />
  );
}

export function DaysOffScreen({ route }) {
  const { t } = useTranslation();
  const { crewId, crewName } = route.params;
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <ListScreen
        title={t('support.daysOff.title')}
        query={useDaysOffQuery(crewId)}
        listHeader={<Headline title={crewName} message={t('support.daysOff.message')} />}
        renderItem={(period) => <PeriodCard period={period} />}
        emptyState={
          <EmptyState
            icon="bed"
            title={t('support.daysOff.empty')}
            message={t('support.daysOff.hint')}
          />
        }
        footer={
          <Button icon="add" label={t('support.daysOff.add')} onPress={() => setIsAdding(true)} />
        }
      />
      {isAdding && <PeriodSheet crewId={crewId} onClose={() => setIsAdding(false)} />}
    </>
  );
}
