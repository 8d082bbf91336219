import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';

export function ScheduleScreen() {
  const { t } = useTranslation();
  return <Screen isTab title={t('common.tabs.Schedule')} />;
}
