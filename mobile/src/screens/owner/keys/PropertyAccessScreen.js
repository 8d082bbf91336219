import { useTranslation } from 'react-i18next';

import { AccessEventCard } from '../../../components/cards/AccessEventCard';
import { KeyHoldingCard } from '../../../components/cards/KeyHoldingCard';
import { AppText } from '../../../components/common/AppText';
import { ErrorBanner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { CardRow, ListRow } from '../../../components/common/ListRow';
import { ListScreen } from '../../../components/common/ListScreen';
import { Headline, Section } from '../../../components/common/Section';
import { useAccessEventsQuery, useAccessNotesQuery } from '../../../queries/accessNotes';
import { useKeyHoldingsQuery } from '../../../queries/keyHoldings';
import { usePropertyQuery } from '../../../queries/properties';

function AccessNotesCard({ propertyId, navigation }) {
  const { t } = useTranslation();
  const { data: notes, error } = useAccessNotesQuery(propertyId);
  return (
    <Card>
      <ListRow icon="keypad" title={t('keys.notes.title')} subtitle={t('keys.notes.summary')} />
      {Boolean(notes?.text) && <AppText>{notes.text}</AppText>}
      {!notes && <ErrorBanner error={error} />}
      <Button
        variant="tinted"
        icon={notes?.text === '' ? 'add' : 'create'}
        label={t(notes?.text === '' ? 'keys.notes.add' : 'keys.notes.edit')}
        onPress={() => navigation.navigate('AccessNotesForm', { propertyId })}
      />
    </Card>
  );
}

function PropertyKeysCard({ propertyId, navigation }) {
  const { t } = useTranslation();
  const { data: holdings } = useKeyHoldingsQuery({ openOnly: true });
  if (!holdings) return null;
  const holding = holdings.find((candidate) => candidate.propertyId === propertyId);
  return holding ? (
    <KeyHoldingCard
      holding={holding}
      onPress={() => navigation.navigate('KeyHoldingDetail', { keyHoldingId: holding.id })}
    />
  ) : (
    <CardRow
      icon="key"
      title={t('keys.offer.title')}
      subtitle={t('keys.add')}
      onPress={() => navigation.navigate('KeyHoldingForm', { propertyId })}
    />
  );
}

export function PropertyAccessScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { propertyId } = route.params;
  const { data: property } = usePropertyQuery(propertyId);
  return (
    <ListScreen
      title={property?.name}
      query={useAccessEventsQuery(propertyId)}
      listHeader={
        <>
          <Headline title={t('keys.access.title')} message={t('keys.access.summary')} />
          <AccessNotesCard propertyId={propertyId} navigation={navigation} />
          <PropertyKeysCard propertyId={propertyId} navigation={navigation} />
          <Section title={t('keys.log.title')} />
        </>
      }
      renderItem={(event) => <AccessEventCard event={event} />}
      emptyState={<AppText color="textSecondary">{t('keys.log.empty')}</AppText>}
    />
  );
}
