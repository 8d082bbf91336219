import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DaysLeftBadge, describeLastCheck, LeakBanner } from './CareStatus';
import { useFormatters } from '../../context/LocaleContext';
import { Button } from '../common/Button';
import { CardList } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function HomeLeakBanners({ home }) {
  return home.properties.map(({ id, name, care }) => (
    <LeakBanner key={id} care={care} propertyName={name} />
  ));
}

/** The last check and days left of each property in `home`, and the way to order a check. */
export function HomeCareSection({ home }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const navigation = useNavigation();
  const dueProperty = home.properties.find(({ care }) => care.needsBooking);
  return (
    <Section title={t('care.whileAway')}>
      <CardList>
        {home.properties.map(({ id, name, care }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={describeLastCheck(t, care)}
            badge={care.daysLeft !== null && <DaysLeftBadge care={care} />}
            onPress={() => navigation.navigate('HomeCare', { propertyId: id })}
          />
        ))}
        {home.homeCheckCents !== null && (
          <Button
            variant="tinted"
            icon="shield-checkmark"
            label={t('care.check.withPrice', { amount: formatPrice(home.homeCheckCents) })}
            onPress={() => navigation.navigate('HomeCheck', { propertyId: dueProperty?.id })}
          />
        )}
      </CardList>
    </Section>
  );
}
