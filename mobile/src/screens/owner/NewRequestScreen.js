import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstPropertyPrompt } from './FirstPropertyPrompt';
import { DetailsStep } from './newRequest/DetailsStep';
import { findProblemErrors, ProblemStep } from './newRequest/ProblemStep';
import { PropertyStep } from './newRequest/PropertyStep';
import { ReviewStep } from './newRequest/ReviewStep';
import { useRequestDraft } from './newRequest/useRequestDraft';
import { AppText } from '../../components/common/AppText';
import { Button, IconButton } from '../../components/common/Button';
import { Row } from '../../components/common/Layout';
import { StepProgress } from '../../components/common/Progress';
import { Screen } from '../../components/common/Screen';
import { useAction } from '../../components/common/useAction';
import { useFormatters } from '../../context/LocaleContext';
import { useCatalogueQuery } from '../../queries/catalogue';
import { usePropertiesQuery } from '../../queries/properties';

const STEPS = {
  property: PropertyStep,
  problem: ProblemStep,
  details: DetailsStep,
  review: ReviewStep,
};
const STEP_NAMES = Object.keys(STEPS);

function FromPrice({ category }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const fromCents = useCatalogueQuery().data?.items.find(
    (item) => item.category === category,
  ).fromCents;
  if (!fromCents) return null;
  return (
    <Row justify="space-between">
      <AppText variant="caption">{t('newRequest.priceIncludes')}</AppText>
      <AppText variant="row" style={{ flexShrink: 0 }}>
        {t('common.fromPrice', { amount: formatPrice(fromCents) })}
      </AppText>
    </Row>
  );
}

function Wizard({ draft, properties, navigation }) {
  const { t } = useTranslation();
  const property =
    properties.length === 1 ? properties[0] : properties.find(({ id }) => id === draft.propertyId);
  const [firstStepName] = useState(property ? 'problem' : 'property');
  const [stepName, setStepName] = useState(firstStepName);
  const [hasContinued, setHasContinued] = useState(false);
  const stepIndex = STEP_NAMES.indexOf(stepName);
  const problemErrors = findProblemErrors(t, draft);
  const Step = STEPS[stepName];

  const submission = useAction(
    async () =>
      navigation.replace('QueuedRequest', { operationId: await draft.submitRequest(property.id) }),
    { hasHaptic: true },
  );
  const discarding = useAction(
    async () => {
      await draft.discardDraft();
      navigation.goBack();
    },
    {
      confirmation: {
        title: t('newRequest.discard.title'),
        message: t('newRequest.discard.message'),
        confirmLabel: t('newRequest.discard.action'),
        isDestructive: true,
      },
    },
  );
  const hasPreviousStep = stepIndex > STEP_NAMES.indexOf(firstStepName);
  // The back button and gesture go to the previous step.
  usePreventRemove(hasPreviousStep && !submission.isLoading && !discarding.isLoading, () =>
    setStepName(STEP_NAMES[stepIndex - 1]),
  );

  function continueFromProblem() {
    setHasContinued(true);
    if (problemErrors.photos || problemErrors.description) return;
    draft.startScan();
    setStepName('details');
  }

  const primaryButtons = {
    problem: { label: t('common.continue'), onPress: continueFromProblem },
    details: { label: t('common.continue'), onPress: () => setStepName('review') },
    review: { label: t('newRequest.send'), icon: 'paper-plane', ...submission },
  };
  const footer = stepName in primaryButtons && (
    <>
      {stepName !== 'problem' && <FromPrice category={draft.category} />}
      <Button {...primaryButtons[stepName]} />
    </>
  );
  return (
    <Screen
      key={stepName}
      title={t('newRequest.title')}
      isDismissible={!hasPreviousStep}
      headerAction={
        draft.hasContent && (
          <IconButton
            icon="trash-outline"
            label={t('newRequest.discard.action')}
            onPress={discarding.onPress}
          />
        )
      }
      footer={footer}
    >
      <StepProgress
        labels={STEP_NAMES.map((name) => t(`newRequest.steps.${name}`))}
        currentIndex={stepIndex}
      />
      <Step
        {...{ draft, property, properties }}
        errors={hasContinued ? problemErrors : {}}
        onOpenStep={setStepName}
      />
    </Screen>
  );
}

export function NewRequestScreen({ navigation, route }) {
  const { t } = useTranslation();
  const propertiesQuery = usePropertiesQuery();
  const draft = useRequestDraft(route.params);
  if (draft && propertiesQuery.data?.length > 0) {
    return <Wizard draft={draft} properties={propertiesQuery.data} navigation={navigation} />;
  }
  return (
    <Screen isDismissible title={t('newRequest.title')} query={propertiesQuery}>
      {(properties) => properties.length === 0 && <FirstPropertyPrompt />}
    </Screen>
  );
}
