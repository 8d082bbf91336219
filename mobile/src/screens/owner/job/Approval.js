import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { useAction } from '../../../components/common/useAction';
import { Input } from '../../../components/forms/Input';
import { RatingInput } from '../../../components/forms/RatingInput';
import { TextSheet } from '../../../components/forms/TextSheet';
import { useFormatters } from '../../../context/LocaleContext';
import { useApproveVisitMutation, useRequestRevisionMutation } from '../../../queries/visits';
import { getInputRules } from '../../../services/apiRules';
import { getFirstName } from '../../../utils/formatters';

export const EMPTY_REVIEW = { rating: null, comment: '' };

export function ReviewCard({ name, review, onChange }) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="row" align="center">
        {t('requests.review.title', { name: getFirstName(name) })}
      </AppText>
      <RatingInput value={review.rating} onChange={(rating) => onChange({ ...review, rating })} />
      {review.rating !== null && (
        <Input
          multiline
          label={t('requests.review.comment')}
          hint={t('requests.review.hint')}
          maxLength={getInputRules('ApprovalInput').comment.maxLength}
          value={review.comment}
          onChangeText={(comment) => onChange({ ...review, comment })}
        />
      )}
    </Card>
  );
}

export function ApprovalActions({ visit, review }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const [isRevising, setIsRevising] = useState(false);
  const approveVisit = useApproveVisitMutation(visit.id);
  const requestRevision = useRequestRevisionMutation(visit.id);
  const approval = useAction(() => approveVisit.mutateAsync(review), { hasHaptic: true });
  return (
    <>
      <Button
        icon="checkmark-circle"
        label={t('requests.approve', { amount: formatCents(visit.priceCents) })}
        {...approval}
      />
      {visit.allowedActions.includes('request_revision') && (
        <Button
          variant="secondary"
          label={t('requests.revision.action')}
          onPress={() => setIsRevising(true)}
        />
      )}
      <TextSheet
        isOpen={isRevising}
        title={t('requests.revision.action')}
        message={t('requests.revision.message')}
        label={t('requests.revision.label')}
        rules={getInputRules('RevisionInput').reason}
        draftName={`revision:${visit.id}`}
        submitProps={{ label: t('requests.revision.send') }}
        onSubmit={(reason) => requestRevision.mutateAsync({ reason })}
        onClose={() => setIsRevising(false)}
      />
    </>
  );
}
