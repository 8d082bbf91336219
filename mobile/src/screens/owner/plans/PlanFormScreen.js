import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildPropertyOptions, PropertyGate } from './PropertyGate';
import { PlanPriceCard } from '../../../components/cards/PlanCard';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { DateTile } from '../../../components/common/DateTile';
import { Column, Row } from '../../../components/common/Layout';
import { OptionCard } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { EmptyState } from '../../../components/common/States';
import { ChipField, DateField } from '../../../components/forms/Fields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { useDependencies } from '../../../context/DependenciesContext';
import { useFormatters } from '../../../context/LocaleContext';
import { useCreatePlanMutation, usePlanPreviewQuery } from '../../../queries/plans';
import { getEnumValues } from '../../../services/apiRules';
import { CATEGORY_APPEARANCES } from '../../../styles/appearances';
import { addDays, getBusinessDate } from '../../../utils/dates';

const DEFAULT_START_DELAY_DAYS = 3;

function FirstVisitsCard({ visitTimes }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  return (
    <Card>
      <AppText variant="row">
        {t('plans.form.firstVisits', { time: formatTime(visitTimes[0]) })}
      </AppText>
      <Row wrap gap="xs" justify="space-between">
        {visitTimes.map((instant) => (
          <Column key={instant} gap="xs" align="center">
            <DateTile instant={instant} />
            <AppText variant="caption">{formatDate(instant, 'short')}</AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function PlanFields({ form, properties, preview, selectedOffer, onSelectType }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const frequencyOptions = getEnumValues('PlanFrequency').map((value) => ({
    value,
    label: t(`plans.frequencies.${value}`),
  }));
  return (
    <>
      <Section title={t('plans.form.type')}>
        {preview.offers.map((offer) => (
          <OptionCard
            key={offer.type}
            {...CATEGORY_APPEARANCES[offer.type]}
            title={t(`common.visitTitles.${offer.type}`)}
            subtitle={t('plans.pricePerVisit', { amount: formatPrice(offer.priceCents) })}
            isSelected={offer === selectedOffer}
            onPress={() => onSelectType(offer.type)}
          />
        ))}
      </Section>
      <Section title={t('plans.form.schedule')}>
        <ChipField
          form={form}
          name="propertyId"
          label={t('plans.form.property')}
          options={buildPropertyOptions(properties)}
        />
        <ChipField
          form={form}
          name="frequency"
          label={t('plans.form.frequency')}
          options={frequencyOptions}
        />
        <DateField
          form={form}
          name="startDate"
          label={t('plans.form.startDate')}
          minimumDate={addDays(getBusinessDate(), 1)}
        />
        <FirstVisitsCard visitTimes={preview.visitTimes} />
      </Section>
      <Section title={t('plans.price')}>
        <PlanPriceCard offer={selectedOffer} />
      </Section>
    </>
  );
}

function PlanForm({ properties, params, onCreated }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const { mutateAsync: createPlan } = useCreatePlanMutation();
  const [type, setType] = useState(params.type);
  const form = useApiForm({
    schemaName: 'PlanInput',
    defaultValues: {
      propertyId: params.propertyId ?? properties[0].id,
      frequency: 'weekly',
      startDate: addDays(getBusinessDate(), DEFAULT_START_DELAY_DAYS),
    },
    onSubmit: (values) =>
      createPlan({ ...values, type: offer.type, expectedPriceCents: offer.priceCents }).then(
        onCreated,
      ),
  });
  const { frequency, startDate } = useWatch({ control: form.control });
  const query = usePlanPreviewQuery({ frequency, startDate });
  const offers = query.data?.offers ?? [];
  const offer = offers.find((candidate) => candidate.type === type) ?? offers[0];

  const footer = offer && (
    <>
      <SubmitButton
        form={form}
        label={t('plans.form.submit', { amount: formatCents(offer.priceCents) })}
      />
      <AppText variant="caption" align="center">
        {t('plans.form.chargeNotice')}
      </AppText>
    </>
  );
  return (
    <Screen isDismissible title={t('plans.add')} query={query} footer={footer}>
      {(preview) =>
        offer ? (
          <PlanFields
            {...{ form, properties, preview }}
            selectedOffer={offer}
            onSelectType={setType}
          />
        ) : (
          <EmptyState
            icon="repeat"
            title={t('plans.form.noOffers')}
            message={t('errors.price_not_set')}
          />
        )
      }
    </Screen>
  );
}

export function PlanFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { system } = useDependencies();
  function showPlan(plan) {
    system.playSuccessHaptic();
    navigation.replace('PlanDetail', { planId: plan.id });
  }
  return (
    <PropertyGate title={t('plans.add')}>
      {(properties) => (
        <PlanForm properties={properties} params={route.params ?? {}} onCreated={showPlan} />
      )}
    </PropertyGate>
  );
}
