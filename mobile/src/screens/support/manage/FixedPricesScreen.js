import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { CardList } from '../../../components/common/Card';
import { CardRow, ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { useFormatters } from '../../../context/LocaleContext';
import { useOperatorSettingsQuery } from '../../../queries/operatorSettings';
import { useFixedPricesQuery } from '../../../queries/priceItems';

const USAGE_APPEARANCES = {
  pool_plan: { icon: 'sunny', tone: 'info' },
  garden_plan: { icon: 'leaf', tone: 'success' },
  inspection_plan: { icon: 'search', tone: 'brand' },
  home_check: { icon: 'home', tone: 'brand' },
  key_holding: { icon: 'key', tone: 'warning' },
};

function FixedPrice({ cents }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  return cents ? (
    <AppText variant="row">{formatCents(cents)}</AppText>
  ) : (
    <Badge tone="warning" icon="alert-circle" label={t('operator.prices.notSet')} />
  );
}

export function FixedPricesScreen({ navigation }) {
  const { t } = useTranslation();
  const settings = useOperatorSettingsQuery().data;
  return (
    <Screen title={t('operator.fixedPrices.title')} query={useFixedPricesQuery()}>
      {({ items }) => (
        <>
          <AppText color="textSecondary">{t('operator.fixedPrices.message')}</AppText>
          <CardRow
            icon="car"
            title={t('operator.fields.calloutCents')}
            subtitle={t('operator.callout.title')}
            badge={settings && <FixedPrice cents={settings.calloutCents} />}
            onPress={() => navigation.navigate('CalloutFee')}
          />
          <Section title={t('operator.fixedPrices.services')}>
            <CardList>
              {items.map(({ usage, item }) => (
                <ListRow
                  key={usage}
                  {...USAGE_APPEARANCES[usage]}
                  title={t(`operator.usages.${usage}`)}
                  subtitle={t(
                    `operator.fixedPrices.${usage === 'key_holding' ? 'perYear' : 'perVisit'}`,
                  )}
                  badge={<FixedPrice cents={item?.unitCents} />}
                  onPress={() =>
                    navigation.navigate('PriceItemForm', item ? { itemId: item.id } : { usage })
                  }
                />
              ))}
            </CardList>
          </Section>
        </>
      )}
    </Screen>
  );
}
