import { useTranslation } from 'react-i18next';

import { InvoiceRow } from './jobs/InvoiceRow';
import { describeVisit, getVisitStep } from './jobs/jobState';
import { NextStepButton } from './jobs/NextStepButton';
import { VisitPanel } from './jobs/VisitPanel';
import { getVisitTitle } from '../../components/cards/VisitCard';
import { OccupancyCard } from '../../components/care/OccupancyCard';
import { ChatButton } from '../../components/chat/ChatButton';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Headline } from '../../components/common/Section';
import { useAction } from '../../components/common/useAction';
import { useFormatters } from '../../context/LocaleContext';
import { useCancelPlanVisitMutation } from '../../queries/schedule';
import { useVisitQuery } from '../../queries/visits';
import { CATEGORY_APPEARANCES } from '../../styles/appearances';
import { joinParts } from '../../utils/formatters';

function CancelVisitButton({ visitId }) {
  const { t } = useTranslation();
  const action = useAction(useCancelPlanVisitMutation(visitId).mutateAsync, {
    confirmation: {
      title: t('support.visit.cancelTitle'),
      message: t('support.visit.cancelMessage'),
      confirmLabel: t('support.confirmCancel'),
      isDestructive: true,
    },
    hasHaptic: true,
  });
  return <Button variant="destructive" label={t('support.visit.cancel')} {...action} />;
}

export function StaffVisitScreen({ navigation, route }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const query = useVisitQuery(route.params.visitId);
  const step = query.data && getVisitStep(query.data);

  function openSource({ requestId, planId }) {
    if (requestId) navigation.navigate('StaffRequest', { requestId });
    else navigation.navigate('PlanDetail', { planId });
  }

  return (
    <Screen
      title={query.data?.property.name}
      headerAction={<ChatButton threadId={query.data?.request?.threadId} />}
      query={query}
      footer={step && <NextStepButton step={step} />}
    >
      {(visit) => (
        <>
          <Headline {...describeVisit(t, formatters, visit)} />
          <CardList>
            <ListRow
              {...CATEGORY_APPEARANCES[visit.category]}
              title={getVisitTitle(t, visit)}
              titleLines={3}
              subtitle={joinParts(
                t(visit.planId ? 'support.visit.ofPlan' : 'support.visit.ofRequest'),
                formatters.formatCents(visit.priceCents),
              )}
              onPress={() => openSource(visit)}
            />
            <ListRow
              icon="home"
              title={visit.property.name}
              subtitle={visit.property.address}
              onPress={() => navigation.navigate('OwnerOverview', { ownerId: visit.ownerId })}
            />
          </CardList>
          <OccupancyCard propertyId={visit.property.id} />
          <VisitPanel visit={visit} />
          {visit.invoice && <InvoiceRow invoice={visit.invoice} />}
          {visit.allowedActions.includes('cancel') && <CancelVisitButton visitId={visit.id} />}
        </>
      )}
    </Screen>
  );
}
