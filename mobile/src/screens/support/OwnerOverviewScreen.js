import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InvoiceRow } from './jobs/InvoiceRow';
import { KeyHoldingCard } from '../../components/cards/KeyHoldingCard';
import { PlanCard } from '../../components/cards/PlanCard';
import { RequestCard } from '../../components/cards/RequestCard';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/Card';
import { Column, Row } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { ListScreen } from '../../components/common/ListScreen';
import { Screen } from '../../components/common/Screen';
import { Headline, Section } from '../../components/common/Section';
import { useAction } from '../../components/common/useAction';
import { useDependencies } from '../../context/DependenciesContext';
import { useFormatters } from '../../context/LocaleContext';
import { LANGUAGE_NAMES } from '../../locales';
import { useKeyHoldingsQuery } from '../../queries/keyHoldings';
import { usePauseOwnerPlansMutation, usePlansQuery } from '../../queries/plans';
import { useRequestsQuery } from '../../queries/requests';
import { useOwnerOverviewQuery } from '../../queries/search';
import { SIZES } from '../../styles/tokens';

function OwnerProfile({ owner }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { system } = useDependencies();
  return (
    <>
      <Row>
        <Avatar name={owner.name} size={SIZES.thumbnail} />
        <Column flex>
          <Headline
            title={owner.name}
            message={t('support.owner.since', { month: formatDate(owner.createdAt, 'month') })}
          />
        </Column>
      </Row>
      <CardList>
        <ListRow icon="mail" title={owner.email} subtitle={LANGUAGE_NAMES[owner.locale]} />
        {owner.phone && (
          <ListRow
            icon="call"
            title={owner.phone}
            subtitle={t('support.owner.call')}
            onPress={() => system.callPhoneNumber(owner.phone)}
          />
        )}
      </CardList>
    </>
  );
}

function OwnerBalance({ owner, hasActivePlan }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const { mutateAsync } = usePauseOwnerPlansMutation();
  const pause = useAction(() => mutateAsync(owner.id), {
    confirmation: {
      title: t('support.owner.pauseTitle'),
      message: t('support.owner.pauseMessage'),
      confirmLabel: t('support.owner.pauseConfirm'),
      isDestructive: true,
    },
    successMessage: t('support.owner.paused'),
  });
  if (owner.unpaidCents === 0) {
    return <Banner tone="success" icon="checkmark-circle" message={t('support.owner.paidUp')} />;
  }
  const message = t('support.owner.unpaid', { amount: formatCents(owner.unpaidCents) });
  return (
    <Banner tone="warning" icon="receipt" message={message}>
      {hasActivePlan && (
        <Button
          isCompact
          variant="secondary"
          icon="pause"
          label={t('support.owner.pausePlans')}
          {...pause}
        />
      )}
    </Banner>
  );
}

function RecordSection({ type, records, renderRecord }) {
  const { t } = useTranslation();
  if (records.length === 0) return null;
  return <Section title={t(`support.records.${type}`)}>{records.map(renderRecord)}</Section>;
}

function OwnerRecords({ owner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useDependencies();
  const plans = usePlansQuery({ ownerId: owner.id }).data ?? [];
  const holdings = useKeyHoldingsQuery({ ownerId: owner.id, openOnly: true }).data ?? [];
  return (
    <>
      <OwnerProfile owner={owner} />
      <OwnerBalance owner={owner} hasActivePlan={plans.some((plan) => plan.status === 'active')} />
      {owner.properties.length > 0 && (
        <Section title={t('support.records.properties')}>
          <CardList>
            {owner.properties.map((property) => (
              <ListRow
                key={property.id}
                icon="home"
                title={property.name}
                subtitle={property.address}
                onPress={() => system.openInMaps(property)}
              />
            ))}
          </CardList>
        </Section>
      )}
      <RecordSection
        type="plans"
        records={plans.filter((plan) => plan.status !== 'cancelled')}
        renderRecord={(plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
          />
        )}
      />
      <RecordSection
        type="keys"
        records={holdings}
        renderRecord={(holding) => (
          <KeyHoldingCard
            key={holding.id}
            holding={holding}
            onPress={() => navigation.navigate('StaffKeyHolding', { keyHoldingId: holding.id })}
          />
        )}
      />
      <RecordSection
        type="invoices"
        records={owner.invoices}
        renderRecord={(invoice) => <InvoiceRow key={invoice.id} invoice={invoice} />}
      />
      <Section title={t('support.records.requests')} />
    </>
  );
}

export function OwnerOverviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { ownerId } = route.params;
  const ownerQuery = useOwnerOverviewQuery(ownerId);
  const requestsQuery = useRequestsQuery({ ownerId });
  const title = t('support.owner.title');
  if (!ownerQuery.data) return <Screen title={title} query={ownerQuery} />;
  const refetchQueries = () => Promise.all([ownerQuery.refetch(), requestsQuery.refetch()]);
  return (
    <ListScreen
      title={title}
      query={{ ...requestsQuery, refetch: refetchQueries }}
      listHeader={<OwnerRecords owner={ownerQuery.data} />}
      renderItem={(request) => (
        <RequestCard
          request={request}
          onPress={() => navigation.navigate('StaffRequest', { requestId: request.id })}
        />
      )}
      emptyState={<AppText color="textSecondary">{t('support.owner.noRequests')}</AppText>}
    />
  );
}
