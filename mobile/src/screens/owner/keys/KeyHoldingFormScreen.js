import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { HeroCard } from '../../../components/common/Card';
import { Screen } from '../../../components/common/Screen';
import { ChipField } from '../../../components/forms/Fields';
import { KeyCountCard } from '../../../components/forms/KeyCountCard';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { useDependencies } from '../../../context/DependenciesContext';
import { useFormatters } from '../../../context/LocaleContext';
import {
  useCreateKeyHoldingMutation,
  useKeyHoldingOfferQuery,
  useKeyHoldingsQuery,
} from '../../../queries/keyHoldings';
import { buildPropertyOptions, PropertyGate } from '../plans/PropertyGate';

const DEFAULT_KEY_COUNT = 2;

function KeyHoldingForm({ properties, initialPropertyId, onCreated }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const query = useKeyHoldingOfferQuery();
  const { mutateAsync: createKeyHolding } = useCreateKeyHoldingMutation();
  const form = useApiForm({
    schemaName: 'KeyHoldingInput',
    defaultValues: { propertyId: initialPropertyId, keys: DEFAULT_KEY_COUNT },
    onSubmit: (values) =>
      createKeyHolding({ ...values, expectedFeeCents: query.data.feeCents }).then(onCreated),
  });
  const { field: keysField } = useController({ control: form.control, name: 'keys' });
  const amount = query.data && formatCents(query.data.feeCents);

  const footer = amount && (
    <>
      <SubmitButton form={form} label={t('keys.form.submit', { amount })} />
      <AppText variant="caption" align="center">
        {t('keys.firstInvoice')}
      </AppText>
    </>
  );
  return (
    <Screen isDismissible title={t('keys.title')} query={query} footer={footer}>
      {() => (
        <>
          <HeroCard>
            <AppText variant="label" color="onBrand">
              {t('keys.form.feeLabel')}
            </AppText>
            <AppText variant="display" color="onBrand">
              {amount}
            </AppText>
            <AppText color="onBrand">{t('keys.offer.message')}</AppText>
          </HeroCard>
          <ChipField
            form={form}
            name="propertyId"
            label={t('plans.form.property')}
            options={buildPropertyOptions(properties)}
          />
          <KeyCountCard
            label={t('keys.form.count')}
            value={keysField.value}
            onChange={keysField.onChange}
          />
        </>
      )}
    </Screen>
  );
}

export function KeyHoldingFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { system } = useDependencies();
  const { data: holdings = [] } = useKeyHoldingsQuery();

  function choosePropertyId(properties) {
    const hasNoKeyHolding = ({ id }) => holdings.every(({ propertyId }) => propertyId !== id);
    return route.params?.propertyId ?? (properties.find(hasNoKeyHolding) ?? properties[0]).id;
  }

  function showKeyHolding(holding) {
    system.playSuccessHaptic();
    navigation.replace('KeyHoldingDetail', { keyHoldingId: holding.id });
  }

  return (
    <PropertyGate title={t('keys.title')}>
      {(properties) => (
        <KeyHoldingForm
          properties={properties}
          initialPropertyId={choosePropertyId(properties)}
          onCreated={showKeyHolding}
        />
      )}
    </PropertyGate>
  );
}
