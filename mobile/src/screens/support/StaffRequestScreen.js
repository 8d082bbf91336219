import { useTranslation } from 'react-i18next';

import { InvoiceRow } from './jobs/InvoiceRow';
import { describeRequest, getRequestStep } from './jobs/jobState';
import { NextStepButton } from './jobs/NextStepButton';
import { RequestFacts } from './jobs/RequestFacts';
import { VisitPanel } from './jobs/VisitPanel';
import { QuoteCard } from '../../components/cards/QuoteCard';
import { OccupancyCard } from '../../components/care/OccupancyCard';
import { ChatButton } from '../../components/chat/ChatButton';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Headline, Section } from '../../components/common/Section';
import { useAction } from '../../components/common/useAction';
import { useFormatters } from '../../context/LocaleContext';
import { useCancelRequestMutation, useRequestQuery } from '../../queries/requests';
import { STATUS_APPEARANCES } from '../../styles/appearances';

function CancelRequestButton({ requestId }) {
  const { t } = useTranslation();
  const label = t('support.request.cancel');
  const action = useAction(useCancelRequestMutation(requestId).mutateAsync, {
    confirmation: {
      title: t('support.request.cancelTitle'),
      message: t('support.request.cancelMessage'),
      confirmLabel: t('support.confirmCancel'),
      isDestructive: true,
    },
    hasHaptic: true,
  });
  return <Button variant="destructive" label={label} {...action} />;
}

function StatusHistory({ changes }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Section title={t('support.request.history')}>
      <CardList>
        {changes.map(({ status, at }, index) => (
          <ListRow
            key={index}
            {...STATUS_APPEARANCES.request[status]}
            title={t(`common.requestStatus.${status}`)}
            subtitle={formatDateTime(at)}
          />
        ))}
      </CardList>
    </Section>
  );
}

export function StaffRequestScreen({ navigation, route }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { requestId } = route.params;
  const query = useRequestQuery(requestId);
  const step = query.data && getRequestStep(query.data);
  return (
    <Screen
      title={query.data?.propertyName}
      headerAction={<ChatButton threadId={query.data?.threadId} />}
      query={query}
      footer={step && <NextStepButton step={step} />}
    >
      {(request) => (
        <>
          <Headline {...describeRequest(t, formatters, request)} />
          {request.allowedActions.includes('close') && (
            <Button
              variant="secondary"
              label={t('support.close.instead')}
              onPress={() => navigation.navigate('CloseRequest', { requestId })}
            />
          )}
          <RequestFacts request={request} />
          <OccupancyCard propertyId={request.propertyId} />
          {request.visits
            .map((visit, index) => (
              <Section
                key={visit.id}
                title={t(index ? 'support.request.followUp' : 'support.request.visit')}
              >
                <VisitPanel visit={visit} />
              </Section>
            ))
            .reverse()}
          {request.quote && (
            <Section title={t('support.quote.title')}>
              <QuoteCard quote={request.quote} />
              {request.invoice && <InvoiceRow invoice={request.invoice} />}
            </Section>
          )}
          <StatusHistory changes={request.statusHistory} />
          {request.allowedActions.includes('cancel') && (
            <CancelRequestButton requestId={requestId} />
          )}
        </>
      )}
    </Screen>
  );
}
