import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/Icon';
import { Column, Row } from '../../../components/common/Layout';
import { useIsNarrow } from '../../../components/common/ListRow';
import { useFormatters } from '../../../context/LocaleContext';
import { CATEGORY_APPEARANCES } from '../../../styles/appearances';
import { SPACING } from '../../../styles/tokens';

const TILE_SIZE = 42;

export function ServiceGrid({ categories, onChoose }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const cardStyle = {
    flexGrow: 1,
    flexBasis: useIsNarrow() ? '100%' : '40%',
    padding: SPACING.gap,
  };
  return (
    <Row wrap align="stretch">
      {categories.map(({ category, fromCents }) => (
        <Card key={category} style={cardStyle} onPress={() => onChoose(category)}>
          <Row gap="sm">
            <IconTile size={TILE_SIZE} {...CATEGORY_APPEARANCES[category]} />
            <Column flex gap="none">
              <AppText variant="row">{t(`common.categories.${category}`)}</AppText>
              {fromCents !== null && (
                <AppText variant="caption">
                  {t('common.fromPrice', { amount: formatPrice(fromCents) })}
                </AppText>
              )}
            </Column>
          </Row>
        </Card>
      ))}
    </Row>
  );
}
