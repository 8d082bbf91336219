import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { PropertyCareCard } from '../../../components/care/CareStatus';
import { Badge } from '../../../components/common/Badge';
import { CardList } from '../../../components/common/Card';
import { Row } from '../../../components/common/Layout';
import { CardRow, ListRow } from '../../../components/common/ListRow';
import { CONTENT_STYLE, useRefreshControl } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { useDependencies } from '../../../context/DependenciesContext';
import { useFormatters } from '../../../context/LocaleContext';
import { countDaysBetween, getBusinessDate } from '../../../utils/dates';
import { joinParts } from '../../../utils/formatters';

const WARRANTY_NOTICE_DAYS = 60;
const WARRANTY_APPEARANCES = {
  valid: { icon: 'shield-checkmark', tone: 'success' },
  ending: { icon: 'time', tone: 'warning' },
  ended: { icon: 'close-circle', tone: 'neutral' },
};

function getWarrantyStatus(warrantyEndsOn) {
  const remainingDayCount = countDaysBetween(getBusinessDate(), warrantyEndsOn);
  if (remainingDayCount < 0) return 'ended';
  return remainingDayCount <= WARRANTY_NOTICE_DAYS ? 'ending' : 'valid';
}

function ApplianceRow({ appliance: { kind, brand, model, installedOn, warrantyEndsOn } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const warrantyStatus = warrantyEndsOn && getWarrantyStatus(warrantyEndsOn);
  return (
    <ListRow
      icon="hardware-chip"
      tone="info"
      title={kind}
      subtitle={joinParts(
        `${brand} ${model}`.trim(),
        installedOn && t('vault.details.installed', { date: formatDate(installedOn, 'medium') }),
      )}
    >
      {warrantyStatus && (
        <Badge
          {...WARRANTY_APPEARANCES[warrantyStatus]}
          label={t(`vault.warranty.${warrantyStatus}`, {
            date: formatDate(warrantyEndsOn, 'medium'),
          })}
        />
      )}
    </ListRow>
  );
}

export function DetailsTab({ property, query, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useDependencies();
  const openScreen = (routeName) => navigation.navigate(routeName, { propertyId: property.id });
  return (
    <ScrollView refreshControl={useRefreshControl(query)} contentContainerStyle={CONTENT_STYLE}>
      {header}
      <Section title={t('vault.details.appliances')}>
        {property.appliances.length > 0 ? (
          <CardList>
            {property.appliances.map((appliance) => (
              <ApplianceRow key={appliance.id} appliance={appliance} />
            ))}
          </CardList>
        ) : (
          <CardRow
            icon="add"
            title={t('vault.details.addAppliances')}
            subtitle={t('vault.details.addAppliancesHint')}
            onPress={() => openScreen('PropertyForm')}
          />
        )}
      </Section>
      {property.systems.length > 0 && (
        <Section title={t('vault.details.systems')}>
          <Row wrap gap="xs">
            {property.systems.map((name) => (
              <Badge key={name} label={t(`properties.systemNames.${name}`, name)} />
            ))}
          </Row>
        </Section>
      )}
      <Section title={t('vault.details.home')}>
        <PropertyCareCard propertyId={property.id} />
        <CardList>
          <ListRow
            icon="location"
            title={t(`properties.types.${property.type}`)}
            subtitle={property.address}
            onPress={() => system.openInMaps(property)}
          />
          <ListRow
            icon="key"
            tone="warning"
            title={t('keys.access.title')}
            subtitle={t('keys.access.summary')}
            onPress={() => openScreen('PropertyAccess')}
          />
        </CardList>
      </Section>
    </ScrollView>
  );
}
