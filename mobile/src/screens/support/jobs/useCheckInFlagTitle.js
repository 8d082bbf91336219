import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../context/LocaleContext';

/** Returns the function that names a CheckInFlag. `distanceM` is null without coordinates. */
export function useCheckInFlagTitle() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (flag, distanceM) =>
    t(`support.checkIn.titles.${flag}`, { distance: formatDistance(distanceM ?? 0) });
}
