import { useTranslation } from 'react-i18next';

import { PeriodFields } from './PeriodFields';
import { useFormatStay } from '../../../components/care/OccupancyCard';
import { AppText } from '../../../components/common/AppText';
import { Button, IconButton } from '../../../components/common/Button';
import { CardRow } from '../../../components/common/ListRow';
import { ListScreen } from '../../../components/common/ListScreen';
import { Screen } from '../../../components/common/Screen';
import { Headline } from '../../../components/common/Section';
import { EmptyState } from '../../../components/common/States';
import { useAction } from '../../../components/common/useAction';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import {
  useCreateStayMutation,
  useDeleteStayMutation,
  useStaysQuery,
} from '../../../queries/homeCare';
import { countDaysBetween, getBusinessDate } from '../../../utils/dates';

function StayCard({ propertyId, stay }) {
  const { t } = useTranslation();
  const dates = useFormatStay()(stay);
  const removal = useAction(useDeleteStayMutation(propertyId, stay.id).mutateAsync, {
    confirmation: {
      title: t('care.stay.removeTitle'),
      message: dates,
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
  });
  return (
    <CardRow
      icon="people"
      tone={stay.endDate < getBusinessDate() ? 'neutral' : 'success'}
      title={dates}
      subtitle={t('care.stay.dayCount', {
        count: countDaysBetween(stay.startDate, stay.endDate) + 1,
      })}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`${t('common.remove')}: ${dates}`}
          onPress={removal.onPress}
        />
      }
    />
  );
}

export function StaysScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { propertyId } = route.params;
  const query = useStaysQuery(propertyId);
  return (
    <ListScreen
      title={t('care.stay.title')}
      query={query}
      listHeader={
        query.data?.length > 0 && <AppText color="textSecondary">{t('care.stay.message')}</AppText>
      }
      renderItem={(stay) => <StayCard propertyId={propertyId} stay={stay} />}
      emptyState={
        <EmptyState icon="people" title={t('care.stay.empty')} message={t('care.stay.message')} />
      }
      footer={
        <Button
          icon="add"
          label={t('care.stay.add')}
          onPress={() => navigation.navigate('StayForm', { propertyId })}
        />
      }
    />
  );
}

export function StayFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { mutateAsync: createStay } = useCreateStayMutation(route.params.propertyId);
  const form = useApiForm({
    schemaName: 'OccupancyInput',
    defaultValues: { startDate: null, endDate: null },
    async onSubmit(values) {
      await createStay(values);
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  return (
    <Screen
      title={t('care.stay.add')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <Headline title={t('care.stay.headline')} message={t('care.stay.formMessage')} />
      <PeriodFields form={form} />
    </Screen>
  );
}
