import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FirstPropertyPrompt } from './FirstPropertyPrompt';
import { PropertyCover } from '../../components/cards/PropertyCover';
import { Badge } from '../../components/common/Badge';
import { IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column, Row } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { ListScreen } from '../../components/common/ListScreen';
import { usePropertiesQuery } from '../../queries/properties';
import { SPACING } from '../../styles/tokens';

function PropertyCard({ property, onPress }) {
  const { t } = useTranslation();
  return (
    <Card isFlush onPress={onPress}>
      <PropertyCover property={property} style={styles.cover} />
      <Column gap="sm" style={styles.details}>
        <ListRow title={property.name} subtitle={property.address} hasChevron />
        <Row wrap gap="sm">
          <Badge icon="home" label={t(`properties.types.${property.type}`)} />
          {property.appliances.length > 0 && (
            <Badge
              tone="info"
              icon="hardware-chip"
              label={t('properties.applianceCount', { count: property.appliances.length })}
            />
          )}
          {property.lat === null && (
            <Badge tone="warning" icon="location" label={t('properties.notLocated')} />
          )}
        </Row>
      </Column>
    </Card>
  );
}

export function PropertiesScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ListScreen
      isTab
      title={t('common.tabs.Properties')}
      headerAction={
        <IconButton
          icon="add"
          label={t('properties.add')}
          onPress={() => navigation.navigate('PropertyForm')}
        />
      }
      query={usePropertiesQuery()}
      renderItem={(property) => (
        <PropertyCard
          property={property}
          onPress={() => navigation.navigate('Vault', { propertyId: property.id })}
        />
      )}
      emptyState={<FirstPropertyPrompt />}
    />
  );
}

const styles = StyleSheet.create({ cover: { height: 140 }, details: { padding: SPACING.card } });
