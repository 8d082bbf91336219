import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/States';

export function NoCrewState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="people"
      title={t('support.schedule.empty.title')}
      message={t('support.schedule.empty.message')}
      actionLabel={t('support.schedule.empty.action')}
      onAction={() => navigation.navigate('Team')}
    />
  );
}
