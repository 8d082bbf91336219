import { useTranslation } from 'react-i18next';

import { CancelPlanButton, PausePlanButton, ResumePlanButton } from './PlanActions';
import { PlanPriceCard } from '../../../components/cards/PlanCard';
import { Avatar } from '../../../components/common/Avatar';
import { StatusChip, VisitStatusChip } from '../../../components/common/Badge';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { DateTile } from '../../../components/common/DateTile';
import { CardRow, ListRow } from '../../../components/common/ListRow';
import { PagedList } from '../../../components/common/ListScreen';
import { ScreenFrame, Screen } from '../../../components/common/Screen';
import { Headline, Section } from '../../../components/common/Section';
import { useFormatters } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { usePlanQuery } from '../../../queries/plans';
import { useVisitsQuery } from '../../../queries/visits';
import { joinParts } from '../../../utils/formatters';

const STARTED_STATUSES = ['on_site', 'paused', 'finished', 'approved', 'revision_requested'];

function UpcomingVisits({ plan, onOpenVisit }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  if (plan.upcomingVisits.length === 0) return null;
  return (
    <Section title={t('plans.detail.upcoming')}>
      <CardList>
        {plan.upcomingVisits.map(({ visitId, scheduledAt, isOverdue }) => (
          <ListRow
            key={visitId ?? scheduledAt}
            leading={<DateTile instant={scheduledAt} />}
            title={formatDate(scheduledAt)}
            subtitle={formatTime(scheduledAt)}
            badge={
              visitId && <StatusChip kind="visit" status={isOverdue ? 'overdue' : 'scheduled'} />
            }
            onPress={visitId && (() => onOpenVisit(visitId))}
          />
        ))}
      </CardList>
    </Section>
  );
}

function EarlierVisitCard({ visit, onPress }) {
  const { formatDate } = useFormatters();
  return (
    <CardRow
      leading={<DateTile instant={visit.scheduledAt} />}
      title={formatDate(visit.scheduledAt, 'medium')}
      subtitle={visit.crewName}
      badge={<VisitStatusChip visit={visit} />}
      onPress={onPress}
    />
  );
}

function PlanSummary({ plan, onOpenVisit }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isSuspended = plan.isSuspended && plan.status === 'paused';
  return (
    <>
      <Headline
        title={t(`plans.detail.headlines.${plan.status}`, {
          date: plan.nextVisitAt && formatDate(plan.nextVisitAt),
        })}
        message={joinParts(plan.propertyName, t(`plans.frequencies.${plan.frequency}`))}
      />
      {isSuspended && <Banner tone="warning" icon="card" message={t('errors.plans_suspended')} />}
      <UpcomingVisits plan={plan} onOpenVisit={onOpenVisit} />
      {plan.crewName && plan.status !== 'cancelled' && (
        <CardRow
          leading={<Avatar name={plan.crewName} />}
          title={plan.crewName}
          subtitle={t('plans.detail.usualCrew')}
        />
      )}
      <Section title={t('plans.price')}>
        <PlanPriceCard offer={plan} />
      </Section>
      {plan.allowedActions.includes('cancel') && <CancelPlanButton plan={plan} />}
    </>
  );
}

function buildPrimaryAction(t, plan, role, navigation) {
  if (plan.allowedActions.includes('pause')) return <PausePlanButton plan={plan} />;
  if (plan.allowedActions.includes('resume')) return <ResumePlanButton plan={plan} />;
  if (plan.status === 'cancelled' || role !== 'owner') return null;
  return (
    <Button label={t('plans.detail.openBilling')} onPress={() => navigation.navigate('Billing')} />
  );
}

export function PlanDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { planId } = route.params;
  const query = usePlanQuery(planId);
  const visitsQuery = useVisitsQuery({ planId, status: STARTED_STATUSES, newestFirst: true });
  const plan = query.data;
  if (!plan || query.error?.status === 404)
    return <Screen title={t('plans.title')} query={query} />;

  function openVisit(visitId) {
    navigation.navigate(user.role === 'support' ? 'StaffVisit' : 'VisitDetail', { visitId });
  }

  return (
    <ScreenFrame
      title={t(`common.visitTitles.${plan.type}`)}
      query={query}
      footer={buildPrimaryAction(t, plan, user.role, navigation)}
    >
      <PagedList
        query={visitsQuery}
        listHeader={
          <>
            <PlanSummary plan={plan} onOpenVisit={openVisit} />
            {visitsQuery.data?.length > 0 && <Section title={t('plans.detail.history')} />}
          </>
        }
        renderItem={(visit) => (
          <EarlierVisitCard visit={visit} onPress={() => openVisit(visit.id)} />
        )}
        emptyState={null}
      />
    </ScreenFrame>
  );
}
