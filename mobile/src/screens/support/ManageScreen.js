import { useTranslation } from 'react-i18next';

import { MissingSettingsBanner } from './manage/MissingSettingsBanner';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/Button';
import { CardList, HeroCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { useFormatters } from '../../context/LocaleContext';
import { useOperatorSettingsQuery } from '../../queries/operatorSettings';

const LINK_GROUPS = {
  business: [
    { route: 'Team', icon: 'people', tone: 'brand' },
    { route: 'PriceList', icon: 'pricetags', tone: 'success' },
    { route: 'StaffKeyHoldings', icon: 'key', tone: 'warning' },
  ],
  money: [
    { route: 'SupportBilling', icon: 'receipt', tone: 'info' },
    { route: 'SepaDebits', icon: 'swap-horizontal', tone: 'success' },
  ],
  company: [
    { route: 'Settings', icon: 'business', tone: 'brand' },
    { route: 'AuditLog', icon: 'time', tone: 'neutral' },
  ],
};

function BusinessSummary({ settings, navigation }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isComplete = settings.missingFields.length === 0;
  return (
    <>
      <HeroCard>
        <AppText variant="label" color="onBrand">
          {t(isComplete ? 'operator.manage.complete' : 'operator.manage.incomplete')}
        </AppText>
        <AppText variant="section" color="onBrand">
          {settings.companyName ?? t('operator.manage.setUp')}
        </AppText>
        {isComplete && (
          <AppText variant="caption" color="onBrand">
            {t('operator.manage.summary', {
              amount: formatPrice(settings.calloutCents),
              radius: settings.serviceAreaRadiusKm,
            })}
          </AppText>
        )}
      </HeroCard>
      <MissingSettingsBanner settings={settings} onPress={() => navigation.navigate('Settings')} />
      {settings.calloutCents === null && (
        <Banner
          tone="warning"
          icon="car"
          message={t('operator.callout.missing')}
          onPress={() => navigation.navigate('CalloutFee')}
        />
      )}
    </>
  );
}

export function ManageScreen({ navigation }) {
  const { t } = useTranslation();
  // The links need no data, so they also show while the settings load or fail to.
  const settings = useOperatorSettingsQuery().data;
  return (
    <Screen
      isTab
      title={t('common.tabs.Manage')}
      headerAction={
        <IconButton
          icon="search"
          label={t('operator.manage.search')}
          onPress={() => navigation.navigate('Search')}
        />
      }
    >
      {settings && <BusinessSummary settings={settings} navigation={navigation} />}
      {Object.entries(LINK_GROUPS).map(([group, links]) => (
        <Section key={group} title={t(`operator.manage.groups.${group}`)}>
          <CardList>
            {links.map(({ route, ...appearance }) => (
              <ListRow
                key={route}
                {...appearance}
                title={t(`operator.titles.${route}`)}
                subtitle={t(`operator.manage.hints.${route}`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </CardList>
        </Section>
      ))}
    </Screen>
  );
}
