import { useTranslation } from 'react-i18next';

import { joinParts } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

/** The rating with its count, and the categories, as one line. */
export function describeProfessional(t, { rating, ratingCount, categories }) {
  return joinParts(
    rating === null
      ? t('professionals.unrated')
      : t('professionals.ratingSummary', { rating, ratingCount }),
    categories.map((category) => t(`common.categories.${category}`)).join(', '),
  );
}

export function VettedBadge() {
  const { t } = useTranslation();
  return <Badge tone="success" icon="shield-checkmark" label={t('professionals.vetted')} />;
}

export function ProfessionalCard({ professional, showsBio, onPress }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <ListRow
        leading={<Avatar name={professional.name} photoKey={professional.photoKey} />}
        title={professional.name}
        subtitle={describeProfessional(t, professional)}
        badge={professional.vetted && <VettedBadge />}
      />
      {showsBio && professional.bio !== '' && (
        <AppText color="textSecondary" numberOfLines={3}>
          {professional.bio}
        </AppText>
      )}
    </Card>
  );
}
