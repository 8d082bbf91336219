import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/States';
import { HouseScene } from '../../components/illustrations/HouseScene';
import { RADII, SPACING } from '../../styles/tokens';

export function FirstPropertyPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={
        <HouseScene
          style={{ aspectRatio: 3 / 2, marginBottom: SPACING.gap, borderRadius: RADII.hero }}
        />
      }
      title={t('properties.first.title')}
      message={t('properties.first.message')}
      actionLabel={t('properties.add')}
      actionIcon="add"
      onAction={() => navigation.navigate('PropertyForm')}
    />
  );
}
