import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { useStaysQuery } from '../../queries/homeCare';
import { getBusinessDate } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { CardRow } from '../common/ListRow';

const MAX_SHOWN_STAY_COUNT = 3;

export function useFormatStay() {
  const { formatDate } = useFormatters();
  return ({ startDate, endDate }) =>
    `${formatDate(startDate, 'short')} – ${formatDate(endDate, 'medium')}`;
}

/** `stays` are those to come, the earliest first. */
export function OccupancyRow({ title, isOccupied, stays }) {
  const { t } = useTranslation();
  const formatStay = useFormatStay();
  return (
    <CardRow
      icon={isOccupied ? 'people' : 'home'}
      tone={isOccupied ? 'warning' : 'neutral'}
      title={title}
    >
      {stays.slice(0, MAX_SHOWN_STAY_COUNT).map((stay) => (
        <AppText key={stay.id} variant="caption">
          {t('care.stay.dates', { dates: formatStay(stay) })}
        </AppText>
      ))}
    </CardRow>
  );
}

/** Tells support whether someone is at the property, and when someone will be. */
export function OccupancyCard({ propertyId }) {
  const { t } = useTranslation();
  const allStays = useStaysQuery(propertyId).data;
  if (!allStays) return null;
  const today = getBusinessDate();
  const stays = allStays.filter(({ endDate }) => endDate >= today).reverse();
  const isOccupied = stays.some(({ startDate }) => startDate <= today);
  const title = t(isOccupied ? 'care.stay.occupiedNow' : 'care.stay.emptyNow');
  return <OccupancyRow title={title} isOccupied={isOccupied} stays={stays} />;
}
