import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCareStatusQuery } from '../../queries/homeCare';
import { countDaysBetween, getBusinessDate } from '../../utils/dates';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { CardRow } from '../common/ListRow';

export function describeLastCheck(t, { lastCheckedOn }) {
  if (!lastCheckedOn) return t('care.status.neverChecked');
  const count = countDaysBetween(lastCheckedOn, getBusinessDate());
  return count > 0 ? t('care.status.checkedDaysAgo', { count }) : t('care.status.checkedToday');
}

function describeDaysLeft(t, daysLeft) {
  if (daysLeft === 0) return t('care.status.dueToday');
  const key = daysLeft < 0 ? 'care.status.daysOverdue' : 'care.status.daysLeft';
  return t(key, { count: Math.abs(daysLeft) });
}

/** The days left of the insurance interval. Without an interval it shows nothing. */
export function DaysLeftBadge({ care }) {
  const { t } = useTranslation();
  if (care.daysLeft === null) return null;
  const tone = care.needsBooking ? 'warning' : 'success';
  return (
    <Badge
      label={describeDaysLeft(t, care.daysLeft)}
      icon={care.needsBooking || care.daysLeft < 0 ? 'alert-circle' : 'shield-checkmark'}
      tone={care.daysLeft < 0 ? 'error' : tone}
    />
  );
}

export function LeakBanner({ care, propertyName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!care.openLeakAlertId) return null;
  return (
    <Banner
      tone="error"
      icon="water"
      message={t('care.leak.headline', { name: propertyName })}
      onPress={() => navigation.navigate('LeakAlert', { alertId: care.openLeakAlertId })}
    />
  );
}

/** Opens Home care from a property's screen. */
export function PropertyCareCard({ propertyId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const care = useCareStatusQuery(propertyId).data;
  return (
    <CardRow
      icon="shield-checkmark"
      title={t('care.title')}
      subtitle={care && describeLastCheck(t, care)}
      onPress={() => navigation.navigate('HomeCare', { propertyId })}
    >
      {care && <DaysLeftBadge care={care} />}
    </CardRow>
  );
}
