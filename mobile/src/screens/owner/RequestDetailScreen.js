import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyNotice } from './EmergencyNotice';
import { ApprovalActions, EMPTY_REVIEW } from './job/Approval';
import { describeRequest } from './job/headlines';
import { NewQuoteAction, QuoteActions } from './job/QuoteActions';
import { StatusTimeline } from './job/StatusTimeline';
import { VisitProgress } from './job/VisitProgress';
import { ProfessionalCard } from '../../components/cards/ProfessionalCard';
import { QuoteCard } from '../../components/cards/QuoteCard';
import { VisitEvidence } from '../../components/cards/VisitEvidence';
import { VisitReportCard } from '../../components/care/VisitReportCard';
import { ChatButton } from '../../components/chat/ChatButton';
import { AppText } from '../../components/common/AppText';
import { StatusChip } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { PhotoGrid } from '../../components/common/Photo';
import { StepProgress } from '../../components/common/Progress';
import { Screen } from '../../components/common/Screen';
import { Headline, Section } from '../../components/common/Section';
import { useAction } from '../../components/common/useAction';
import { useFormatters } from '../../context/LocaleContext';
import { useCancelRequestMutation, useRequestQuery } from '../../queries/requests';
import { CATEGORY_APPEARANCES } from '../../styles/appearances';

const STEP_NAMES = ['sent', 'quote', 'booked', 'work', 'done'];
const STEP_INDEXES = {
  submitted: 0,
  quoted: 1,
  accepted: 2,
  scheduled: 2,
  in_progress: 3,
  awaiting_approval: 4,
  completed: 5,
};

function CancelButton({ requestId }) {
  const { t } = useTranslation();
  const cancellation = useAction(useCancelRequestMutation(requestId).mutateAsync, {
    confirmation: {
      title: t('requests.cancel.title'),
      message: t('requests.cancel.message'),
      confirmLabel: t('requests.cancel.confirm'),
      cancelLabel: t('requests.cancel.keep'),
      isDestructive: true,
    },
  });
  return <Button variant="destructive" label={t('requests.cancel.action')} {...cancellation} />;
}

function RequestContent({ request, review, onReviewChange, navigation }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { quote, visits, preferredProfessional } = request;
  const earlierVisits = visits.slice(0, -1).filter(({ photos }) => photos.length > 0);
  const isQuoteLeading = request.status === 'quoted';
  return (
    <>
      {request.status in STEP_INDEXES && (
        <StepProgress
          labels={STEP_NAMES.map((name) => t(`requests.steps.${name}`))}
          currentIndex={STEP_INDEXES[request.status]}
        />
      )}
      <Headline {...describeRequest(t, formatters, request)} />
      {request.urgency === 'emergency' && request.status === 'submitted' && <EmergencyNotice />}
      {isQuoteLeading && <QuoteCard quote={quote} />}
      {visits.length > 0 && (
        <VisitProgress visit={visits.at(-1)} review={review} onReviewChange={onReviewChange} />
      )}
      {visits.length === 0 && preferredProfessional && (
        <ProfessionalCard
          professional={preferredProfessional}
          onPress={() =>
            navigation.navigate('ProfessionalDetail', { professionalId: preferredProfessional.id })
          }
        />
      )}
      {earlierVisits.reverse().map((visit) => (
        <Section
          key={visit.id}
          title={t('requests.earlierVisit', { date: formatters.formatDate(visit.scheduledAt) })}
        >
          <VisitEvidence visit={visit} />
          <VisitReportCard visit={visit} />
        </Section>
      ))}
      {!isQuoteLeading && quote && quote.status !== 'expired' && (
        <Section title={t('requests.quote')}>
          <QuoteCard quote={quote} />
        </Section>
      )}
      <Section title={t('requests.yourRequest')}>
        <Card>
          <ListRow
            {...CATEGORY_APPEARANCES[request.category]}
            title={t(`common.categories.${request.category}`)}
            subtitle={request.propertyName}
            badge={<StatusChip kind="urgency" status={request.urgency} />}
          />
          <AppText>{request.description}</AppText>
          {request.photoKeys.length > 0 && (
            <PhotoGrid photos={request.photoKeys.map((fileKey) => ({ fileKey }))} />
          )}
        </Card>
      </Section>
      <Section title={t('requests.history')}>
        <StatusTimeline history={request.statusHistory} />
      </Section>
      {request.allowedActions.includes('cancel') && <CancelButton requestId={request.id} />}
    </>
  );
}

function renderFooter(request, review) {
  const visit = request.visits.at(-1);
  if (request.allowedActions.includes('accept_quote'))
    return <QuoteActions quote={request.quote} />;
  if (request.allowedActions.includes('request_new_quote'))
    return <NewQuoteAction requestId={request.id} />;
  return (
    visit?.allowedActions.includes('approve') && <ApprovalActions visit={visit} review={review} />
  );
}

export function RequestDetailScreen({ navigation, route }) {
  const query = useRequestQuery(route.params.requestId);
  const [review, setReview] = useState(EMPTY_REVIEW);
  const request = query.data;
  return (
    <Screen
      title={request?.propertyName}
      headerAction={<ChatButton threadId={request?.threadId} />}
      query={query}
      footer={request && renderFooter(request, review)}
    >
      {() => (
        <RequestContent
          request={request}
          review={review}
          onReviewChange={setReview}
          navigation={navigation}
        />
      )}
    </Screen>
  );
}
