import { useTranslation } from 'react-i18next';

import { PropertyCover } from '../../../components/cards/PropertyCover';
import { OptionCard } from '../../../components/common/ListRow';
import { Headline } from '../../../components/common/Section';
import { RADII, SIZES } from '../../../styles/tokens';

const COVER_STYLE = { width: SIZES.thumbnail, height: SIZES.thumbnail, borderRadius: RADII.photo };

export function PropertyStep({ draft, properties, onOpenStep }) {
  const { t } = useTranslation();
  function chooseProperty(propertyId) {
    draft.setFields({ propertyId });
    onOpenStep('problem');
  }
  return (
    <>
      <Headline title={t('newRequest.whichProperty')} />
      {properties.map((property) => (
        <OptionCard
          key={property.id}
          leading={<PropertyCover property={property} style={COVER_STYLE} />}
          title={property.name}
          subtitle={property.address}
          isSelected={property.id === draft.propertyId}
          onPress={() => chooseProperty(property.id)}
        />
      ))}
    </>
  );
}
