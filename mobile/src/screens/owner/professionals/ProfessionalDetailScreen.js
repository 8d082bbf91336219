import { useTranslation } from 'react-i18next';

import { VettedBadge } from '../../../components/cards/ProfessionalCard';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { Card, CardList } from '../../../components/common/Card';
import { Column, Row } from '../../../components/common/Layout';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { RatingStars } from '../../../components/forms/RatingInput';
import { useFormatters } from '../../../context/LocaleContext';
import { LANGUAGE_NAMES } from '../../../locales';
import { useProfessionalQuery } from '../../../queries/professionals';
import { CATEGORY_APPEARANCES } from '../../../styles/appearances';
import { joinParts } from '../../../utils/formatters';

const PORTRAIT_SIZE = 104;

function ProfileCard({ professional }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column align="center" gap="sm">
        <Avatar name={professional.name} photoKey={professional.photoKey} size={PORTRAIT_SIZE} />
        <AppText variant="title" align="center">
          {professional.name}
        </AppText>
        <Row wrap gap="xs" justify="center">
          <VettedBadge />
          {professional.categories.map((category) => (
            <Badge
              key={category}
              icon={CATEGORY_APPEARANCES[category].icon}
              label={t(`common.categories.${category}`)}
            />
          ))}
        </Row>
        {professional.bio !== '' && (
          <AppText color="textSecondary" align="center">
            {professional.bio}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

function FactsCard({ professional: { rating, ratingCount, languages } }) {
  const { t } = useTranslation();
  return (
    <CardList>
      <ListRow
        icon="star"
        tone="warning"
        title={t(rating === null ? 'professionals.unrated' : 'professionals.rating', { rating })}
        subtitle={ratingCount > 0 && t('professionals.ratingCount', { count: ratingCount })}
      />
      {languages.length > 0 && (
        <ListRow
          icon="chatbubbles"
          tone="info"
          title={languages.map((code) => LANGUAGE_NAMES[code] ?? code.toUpperCase()).join(', ')}
          subtitle={t('professionals.languages')}
        />
      )}
    </CardList>
  );
}

function ReviewRow({ review }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <AppText variant="row">{review.authorFirstName}</AppText>
        <RatingStars rating={review.rating} />
      </Row>
      {review.comment !== '' && <AppText>{review.comment}</AppText>}
      <AppText variant="caption">
        {joinParts(
          t(`common.categories.${review.category}`),
          formatDate(review.createdAt, 'month'),
        )}
      </AppText>
    </Column>
  );
}

/** `category` is the one that the list was filtered by, if any. */
export function ProfessionalDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { professionalId, category } = route.params;
  const query = useProfessionalQuery(professionalId);
  const startRequest = () =>
    navigation.navigate('NewRequest', { preferredProId: professionalId, category });
  return (
    <Screen
      query={query}
      footer={query.data && <Button label={t('professionals.request')} onPress={startRequest} />}
    >
      {(professional) => (
        <>
          <ProfileCard professional={professional} />
          <FactsCard professional={professional} />
          {professional.recentReviews.length > 0 && (
            <Section title={t('professionals.reviews')}>
              <CardList>
                {professional.recentReviews.map((review) => (
                  <ReviewRow key={review.id} review={review} />
                ))}
              </CardList>
            </Section>
          )}
        </>
      )}
    </Screen>
  );
}
