import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { PropertyCover } from '../../../components/cards/PropertyCover';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { BrandGradient } from '../../../components/common/Card';
import { Row } from '../../../components/common/Layout';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatters } from '../../../context/LocaleContext';
import { RADII, SPACING } from '../../../styles/tokens';

// How much of the next card shows, as the hint that there is one.
const NEXT_CARD_OFFSET = 20;

function PropertyHero({ property, width, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Touchable style={[styles.hero, { width }]} onPress={onPress}>
      <PropertyCover property={property} isFullSize style={styles.cover} />
      <BrandGradient style={styles.caption}>
        <Row wrap gap="xs" justify="space-between">
          <AppText variant="section" color="onBrand" role={undefined}>
            {property.name}
          </AppText>
          {property.areKeysHeld && <Badge tone="success" icon="key" label={t('home.keysHeld')} />}
        </Row>
        <AppText variant="caption" color="onBrand" numberOfLines={2}>
          {property.lastVisitOn
            ? t('home.lastVisit', { date: formatDate(property.lastVisitOn) })
            : property.address}
        </AppText>
      </BrandGradient>
    </Touchable>
  );
}

export function PropertyPager({ properties, onOpen }) {
  const contentWidth = useWindowDimensions().width - 2 * SPACING.screen;
  const width = contentWidth - (properties.length > 1 ? NEXT_CARD_OFFSET : 0);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + SPACING.gap}
      decelerationRate="fast"
      style={styles.pager}
      contentContainerStyle={styles.pages}
    >
      {properties.map((property) => (
        <PropertyHero
          key={property.id}
          property={property}
          width={width}
          onPress={() => onOpen(property)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -SPACING.screen },
  pages: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  hero: { overflow: 'hidden', borderRadius: RADII.hero },
  cover: { height: 128 },
  caption: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
  },
});
