import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalActions, EMPTY_REVIEW } from './job/Approval';
import { describeVisit } from './job/headlines';
import { VisitProgress } from './job/VisitProgress';
import { getVisitTitle } from '../../components/cards/VisitCard';
import { ChatButton } from '../../components/chat/ChatButton';
import { CardRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Headline } from '../../components/common/Section';
import { useFormatters } from '../../context/LocaleContext';
import { useVisitQuery } from '../../queries/visits';
import { CATEGORY_APPEARANCES } from '../../styles/appearances';

export function VisitDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const query = useVisitQuery(route.params.visitId);
  const [review, setReview] = useState(EMPTY_REVIEW);
  const visit = query.data;

  function openParent() {
    if (visit.planId) navigation.navigate('PlanDetail', { planId: visit.planId });
    else navigation.navigate('RequestDetail', { requestId: visit.requestId });
  }

  return (
    <Screen
      title={visit?.property.name}
      headerAction={<ChatButton threadId={visit?.request?.threadId} />}
      query={query}
      footer={
        visit?.allowedActions.includes('approve') && (
          <ApprovalActions visit={visit} review={review} />
        )
      }
    >
      {() => (
        <>
          <Headline {...describeVisit(t, formatters, visit)} />
          <CardRow
            {...CATEGORY_APPEARANCES[visit.category]}
            title={getVisitTitle(t, visit)}
            titleLines={2}
            subtitle={t(visit.planId ? 'requests.planVisit' : 'requests.requestVisit', {
              amount: formatters.formatCents(visit.priceCents),
            })}
            onPress={openParent}
          />
          <VisitProgress visit={visit} review={review} onReviewChange={setReview} />
        </>
      )}
    </Screen>
  );
}
