import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCheckInFlagTitle } from './useCheckInFlagTitle';
import { TrackingCard } from '../../../components/cards/TrackingCard';
import { VisitEvidence } from '../../../components/cards/VisitEvidence';
import { VisitReportCard } from '../../../components/care/VisitReportCard';
import { VisitStatusChip } from '../../../components/common/Badge';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { DateTile } from '../../../components/common/DateTile';
import { CardRow } from '../../../components/common/ListRow';
import { useAction } from '../../../components/common/useAction';
import { useFormatters } from '../../../context/LocaleContext';
import { useReleaseVisitMutation } from '../../../queries/schedule';

function ReleaseVisitButton({ visitId }) {
  const { t } = useTranslation();
  const action = useAction(useReleaseVisitMutation(visitId).mutateAsync, {
    confirmation: {
      title: t('support.visit.releaseTitle'),
      message: t('support.visit.releaseMessage'),
      confirmLabel: t('support.moveDay.toQueue'),
      isDestructive: true,
    },
    hasHaptic: true,
  });
  return <Button variant="destructive" label={t('support.visit.release')} {...action} />;
}

/** A VisitDetail as support sees it: who goes when, and what they recorded. */
export function VisitPanel({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const getFlagTitle = useCheckInFlagTitle();
  return (
    <>
      {visit.allowedActions.includes('review_check_in') && (
        <Banner
          tone="warning"
          icon="location"
          message={getFlagTitle(visit.checkIn.flag, visit.checkIn.distanceM)}
          onPress={() => navigation.navigate('CheckInReview', { visitId: visit.id })}
        />
      )}
      <CardRow
        leading={<DateTile instant={visit.scheduledAt} />}
        title={visit.crewName ?? t('support.schedule.noCrew')}
        subtitle={formatDateTime(visit.scheduledAt)}
      >
        <VisitStatusChip visit={visit} />
      </CardRow>
      <TrackingCard visit={visit} />
      <VisitEvidence visit={visit} />
      <VisitReportCard visit={visit} />
      {visit.allowedActions.includes('release') && <ReleaseVisitButton visitId={visit.id} />}
    </>
  );
}
