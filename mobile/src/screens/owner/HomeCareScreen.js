import { useTranslation } from 'react-i18next';

import { DaysLeftBadge, describeLastCheck, LeakBanner } from '../../components/care/CareStatus';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CardList, HeroCard } from '../../components/common/Card';
import { Row } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { useFormatters } from '../../context/LocaleContext';
import { useCareStatusQuery } from '../../queries/homeCare';
import { usePropertyQuery } from '../../queries/properties';

function describeNextCheck(t, { formatDate }, care) {
  if (care.nextCheckAt) return t('care.status.nextCheck', { date: formatDate(care.nextCheckAt) });
  return t(care.openCheckRequestId ? 'care.status.ordered' : 'care.status.notBooked');
}

function StatusCard({ care }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <HeroCard>
      <AppText variant="title" color="onBrand">
        {describeLastCheck(t, care)}
      </AppText>
      <AppText color="onBrand">{describeNextCheck(t, formatters, care)}</AppText>
      {care.checkDueOn && (
        <Row wrap gap="sm">
          <DaysLeftBadge care={care} />
          <AppText variant="label" color="onBrand">
            {t('care.status.dueOn', { date: formatters.formatDate(care.checkDueOn) })}
          </AppText>
        </Row>
      )}
    </HeroCard>
  );
}

export function HomeCareScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { propertyId } = route.params;
  const propertyName = usePropertyQuery(propertyId).data?.name ?? '';
  const query = useCareStatusQuery(propertyId);
  const createOpener = (routeName, params) => () =>
    navigation.navigate(routeName, { propertyId, ...params });
  return (
    <Screen
      title={propertyName}
      query={query}
      footer={
        query.data && (
          <Button
            icon="shield-checkmark"
            label={t('care.check.title')}
            onPress={createOpener('HomeCheck')}
          />
        )
      }
    >
      {(care) => (
        <>
          <LeakBanner care={care} propertyName={propertyName} />
          <StatusCard care={care} />
          <Section title={t('care.insurance')}>
            <CardList>
              <ListRow
                icon="timer"
                title={t('care.settings.inspectionIntervalDays.title')}
                subtitle={
                  care.inspectionIntervalDays
                    ? t('care.settings.interval', { days: care.inspectionIntervalDays })
                    : t('care.settings.noInterval')
                }
                onPress={createOpener('CareSetting', { name: 'inspectionIntervalDays' })}
              />
              <ListRow
                icon="document-text"
                tone="warning"
                title={t('care.record.title')}
                subtitle={t('care.record.subtitle')}
                onPress={createOpener('VisitRecord')}
              />
            </CardList>
          </Section>
          <Section title={t('care.water')}>
            <CardList>
              <ListRow
                icon="people"
                tone="success"
                title={t('care.stay.title')}
                subtitle={t(care.isOccupied ? 'care.stay.occupiedNow' : 'care.stay.emptyNow')}
                onPress={createOpener('Stays')}
              />
              <ListRow
                icon="water"
                tone="info"
                title={t('care.settings.dailyAllowanceLitres.title')}
                subtitle={t('care.litresPerDay', { litres: care.dailyAllowanceLitres })}
                onPress={createOpener('CareSetting', { name: 'dailyAllowanceLitres' })}
              />
              <ListRow
                icon="stats-chart"
                title={t('care.readings.title')}
                subtitle={t('care.readings.subtitle')}
                onPress={createOpener('Readings')}
              />
            </CardList>
          </Section>
        </>
      )}
    </Screen>
  );
}
