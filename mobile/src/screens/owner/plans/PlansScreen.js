import { useTranslation } from 'react-i18next';

import { PlanCard } from '../../../components/cards/PlanCard';
import { Button } from '../../../components/common/Button';
import { ListScreen } from '../../../components/common/ListScreen';
import { Headline } from '../../../components/common/Section';
import { EmptyState } from '../../../components/common/States';
import { usePlansQuery } from '../../../queries/plans';

export function PlansScreen({ navigation }) {
  const { t } = useTranslation();
  const query = usePlansQuery();
  return (
    <ListScreen
      title={t('plans.title')}
      query={query}
      listHeader={
        query.data?.length > 0 && (
          <Headline title={t('plans.list.title')} message={t('plans.list.message')} />
        )
      }
      renderItem={(plan) => (
        <PlanCard
          plan={plan}
          onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="repeat"
          title={t('plans.empty.title')}
          message={t('plans.empty.message')}
        />
      }
      footer={
        <Button icon="add" label={t('plans.add')} onPress={() => navigation.navigate('PlanForm')} />
      }
    />
  );
}
