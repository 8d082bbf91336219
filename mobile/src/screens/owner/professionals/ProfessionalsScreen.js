import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfessionalCard } from '../../../components/cards/ProfessionalCard';
import { AppText } from '../../../components/common/AppText';
import { ChipGroup } from '../../../components/common/Chips';
import { ListScreen } from '../../../components/common/ListScreen';
import { EmptyState } from '../../../components/common/States';
import { useProfessionalsQuery } from '../../../queries/professionals';
import { CATEGORY_APPEARANCES } from '../../../styles/appearances';

export function ProfessionalsScreen({ navigation }) {
  const { t } = useTranslation();
  const [category, setCategory] = useState();
  const categoryOptions = Object.entries(CATEGORY_APPEARANCES).map(([value, { icon }]) => ({
    value,
    icon,
    label: t(`common.categories.${value}`),
  }));
  return (
    <ListScreen
      title={t('professionals.title')}
      query={useProfessionalsQuery(category)}
      listHeader={
        <>
          <AppText color="textSecondary">{t('professionals.introduction')}</AppText>
          <ChipGroup
            isScrollable
            options={[{ label: t('common.all') }, ...categoryOptions]}
            value={category}
            onChange={setCategory}
          />
        </>
      }
      renderItem={(professional) => (
        <ProfessionalCard
          showsBio
          professional={professional}
          onPress={() =>
            navigation.navigate('ProfessionalDetail', { professionalId: professional.id, category })
          }
        />
      )}
      emptyState={
        <EmptyState
          icon="people"
          title={t('professionals.empty.title')}
          message={t('professionals.empty.message')}
          actionLabel={t('professionals.empty.action')}
          onAction={() => navigation.navigate('NewRequest', { category })}
        />
      }
    />
  );
}
