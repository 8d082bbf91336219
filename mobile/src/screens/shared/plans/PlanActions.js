import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { useAction } from '../../../components/common/useAction';
import { useFormatters } from '../../../context/LocaleContext';
import { useChangePlanMutation } from '../../../queries/plans';

/** Asks whether to keep the visits that are already booked, if there are any. */
export function PausePlanButton({ plan }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { mutateAsync } = useChangePlanMutation(plan.id, 'pause');
  const [isAsking, setIsAsking] = useState(false);
  const { onPress: pausePlan, isLoading } = useAction(
    (keepBookedVisits) => {
      setIsAsking(false);
      return mutateAsync({ keepBookedVisits });
    },
    { hasHaptic: true },
  );
  const bookedDates = plan.upcomingVisits
    .filter(({ visitId }) => visitId)
    .map(({ scheduledAt }) => formatDate(scheduledAt));
  const wording = { count: bookedDates.length, dates: bookedDates.join(', ') };
  return (
    <>
      <Button
        variant="secondary"
        icon="pause"
        label={t('plans.pause.action')}
        isLoading={isLoading}
        onPress={() => (bookedDates.length > 0 ? setIsAsking(true) : pausePlan(true))}
      />
      <Sheet isOpen={isAsking} title={t('plans.pause.title')} onClose={() => setIsAsking(false)}>
        <AppText color="textSecondary">{t('plans.pause.message', wording)}</AppText>
        <Button label={t('plans.pause.keep', wording)} onPress={() => pausePlan(true)} />
        <Button
          variant="secondary"
          label={t('plans.pause.cancel', wording)}
          onPress={() => pausePlan(false)}
        />
      </Sheet>
    </>
  );
}

export function ResumePlanButton({ plan }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const { mutateAsync } = useChangePlanMutation(plan.id, 'resume');
  const action = useAction(() => mutateAsync(), { hasHaptic: true });
  const label = t('plans.resume', { amount: formatCents(plan.priceCents) });
  return <Button icon="play" label={label} {...action} />;
}

export function CancelPlanButton({ plan }) {
  const { t } = useTranslation();
  const { mutateAsync } = useChangePlanMutation(plan.id, 'cancel');
  const action = useAction(() => mutateAsync(), {
    confirmation: {
      title: t('plans.cancel.title'),
      message: t('plans.cancel.message'),
      confirmLabel: t('plans.cancel.confirm'),
      isDestructive: true,
    },
    hasHaptic: true,
  });
  return <Button variant="text" label={t('plans.cancel.action')} {...action} />;
}
