import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstPropertyPrompt } from './FirstPropertyPrompt';
import { QuoteCard } from '../../components/cards/QuoteCard';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { ChipGroup } from '../../components/common/Chips';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { Headline, Section } from '../../components/common/Section';
import { QueryView } from '../../components/common/States';
import { TextField } from '../../components/forms/Fields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useApiForm } from '../../components/forms/useApiForm';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useDependencies } from '../../context/DependenciesContext';
import { useFormatters } from '../../context/LocaleContext';
import {
  useCareStatusQuery,
  useHomeCheckOfferQuery,
  useOrderHomeCheckMutation,
} from '../../queries/homeCare';
import { usePropertiesQuery } from '../../queries/properties';

function OpenCheckBanner({ propertyId, navigation }) {
  const { t } = useTranslation();
  const requestId = useCareStatusQuery(propertyId).data?.openCheckRequestId;
  if (!requestId) return null;
  return (
    <Banner
      tone="info"
      message={t('care.check.alreadyOrdered')}
      onPress={() => navigation.navigate('RequestDetail', { requestId })}
    />
  );
}

function CheckedItems({ labels }) {
  const { t } = useTranslation();
  return (
    <Section title={t('care.check.included')}>
      <Card>
        {[...labels, t('care.check.meterIncluded')].map((label) => (
          <Row key={label} gap="sm" align="flex-start">
            <Icon name="checkmark" />
            <AppText>{label}</AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function HomeCheckScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const { system } = useDependencies();
  const [offerQuery, propertiesQuery] = [useHomeCheckOfferQuery(), usePropertiesQuery()];
  const [chosenId, setChosenId] = useState(route.params?.propertyId);
  const [offer, properties] = [offerQuery.data, propertiesQuery.data];
  const property = properties?.find(({ id }) => id === chosenId) ?? properties?.[0];
  const { mutateAsync: orderHomeCheck } = useOrderHomeCheckMutation();
  const form = useApiForm({
    schemaName: 'HomeCheckInput',
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      const order = { propertyId: property.id, confirmedTotalCents: offer.totalCents, note };
      const request = await orderHomeCheck(order);
      system.playSuccessHaptic();
      navigation.replace('RequestDetail', { requestId: request.id });
    },
  });
  useDiscardGuard(form);

  const footer = offer && property && (
    <>
      <SubmitButton
        form={form}
        label={t('care.check.confirm', { amount: formatCents(offer.totalCents) })}
      />
      <AppText variant="caption" align="center">
        {t('care.check.terms')}
      </AppText>
    </>
  );

  function renderOrder() {
    if (!property) return <FirstPropertyPrompt />;
    return (
      <>
        <Headline
          title={t('care.check.headline', { name: property.name })}
          message={t('care.check.message')}
        />
        {properties.length > 1 && (
          <ChipGroup
            options={properties.map(({ id, name }) => ({ value: id, label: name, icon: 'home' }))}
            value={property.id}
            onChange={setChosenId}
          />
        )}
        {!form.isSubmitting && <OpenCheckBanner propertyId={property.id} navigation={navigation} />}
        <QuoteCard quote={offer} />
        <TextField form={form} name="note" label={t('care.check.note')} multiline />
        <CheckedItems labels={offer.checklistLabels} />
      </>
    );
  }

  return (
    <Screen title={t('care.check.title')} query={offerQuery} footer={footer}>
      {() => <QueryView query={propertiesQuery}>{renderOrder}</QueryView>}
    </Screen>
  );
}
