import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCheckInFlagTitle } from './useCheckInFlagTitle';
import { TrackingCard } from '../../../components/cards/TrackingCard';
import { VisitEvidence } from '../../../components/cards/VisitEvidence';
import { VisitStatusChip } from '../../../components/common/Badge';
import { Banner } from '../../../components/common/Banner';
import { DateTile } from '../../../components/common/DateTile';
import { CardRow } from '../../../components/common/ListRow';
import { useFormatters } from '../../../context/LocaleContext';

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
    </>
  );
}
