import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { HeroCard } from '../../../components/common/Card';
import { useCurrentTime } from '../../../components/common/useCurrentTime';
import { useFormatters } from '../../../context/LocaleContext';
import { calculateWorkedSeconds, getWorkStage } from '../../../offline/visitProgress';
import { joinParts } from '../../../utils/formatters';

const TIMER_INTERVAL_MS = 1000;

function WorkTimer({ visit }) {
  const seconds = calculateWorkedSeconds(visit, useCurrentTime(TIMER_INTERVAL_MS));
  const padDigits = (value) => String(value % 60).padStart(2, '0');
  return (
    <AppText
      variant="display"
      color="onBrand"
      role="timer"
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {`${Math.floor(seconds / 3600)}:${padDigits(Math.floor(seconds / 60))}:${padDigits(seconds)}`}
    </AppText>
  );
}

export function StageCard({ visit }) {
  const { t } = useTranslation();
  const { formatDateTime, formatTime, formatDistance } = useFormatters();
  const stage = getWorkStage(visit);
  const { checkIn } = visit;
  const hasTimer = stage === 'working' || stage === 'paused';
  const schedule = joinParts(
    visit.isOverdue && t('common.visitStatus.overdue'),
    formatDateTime(visit.scheduledAt),
  );
  return (
    <HeroCard>
      <AppText variant="label" color="onBrand">
        {hasTimer ? t(`crew.stages.${stage}.title`) : schedule}
      </AppText>
      {hasTimer ? (
        <WorkTimer visit={visit} />
      ) : (
        <AppText variant="title" color="onBrand">
          {t(`crew.stages.${stage}.title`)}
        </AppText>
      )}
      <AppText color="onBrand">{t(`crew.stages.${stage}.message`)}</AppText>
      {checkIn && (
        <AppText variant="label" color="onBrand">
          {joinParts(
            t('common.visit.checkedIn', { time: formatTime(checkIn.at) }),
            checkIn.distanceM !== null &&
              t('crew.distance', { distance: formatDistance(checkIn.distanceM) }),
          )}
        </AppText>
      )}
    </HeroCard>
  );
}
