import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';

export function CheckInRow({ checkIn }) {
  const { t } = useTranslation();
  const { formatTime, formatDistance } = useFormatters();
  const tone = checkIn.verified ? 'success' : 'warning';
  return (
    <ListRow
      icon="location"
      tone={tone}
      title={t('common.visit.checkedIn', { time: formatTime(checkIn.at) })}
      subtitle={
        checkIn.distanceM !== null &&
        t('common.visit.distance', { distance: formatDistance(checkIn.distanceM) })
      }
    >
      <Badge
        tone={tone}
        icon={checkIn.verified ? 'shield-checkmark' : 'alert-circle'}
        label={t(checkIn.verified ? 'common.visit.verified' : 'common.visit.notVerified')}
      />
    </ListRow>
  );
}
