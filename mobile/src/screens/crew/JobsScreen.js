import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';

export function JobsScreen() {
  const { t } = useTranslation();
  return <Screen isTab title={t('common.tabs.Jobs')} />;
}
