import { useTranslation } from 'react-i18next';

import { CountryField } from './CountryField';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Card } from '../../../components/common/Card';
import { Screen } from '../../../components/common/Screen';
import { Headline, Section } from '../../../components/common/Section';
import { TextField } from '../../../components/forms/Fields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useOverlays } from '../../../context/OverlayContext';
import { useSession } from '../../../context/SessionContext';
import { useBillingOverviewQuery } from '../../../queries/invoices';
import { useSignMandateMutation } from '../../../queries/paymentMethods';
import { getInputRules } from '../../../services/apiRules';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' };
const ADDRESS_FIELDS = [
  { name: 'street', autoComplete: 'street-address', nextName: 'address.postalCode' },
  { name: 'postalCode', autoComplete: 'postal-code', nextName: 'address.town' },
  { name: 'town', autoCapitalize: 'words' },
];

function MandateFields({ form, terms }) {
  const { t } = useTranslation();
  const addressRules = getInputRules('PostalAddressInput');
  return (
    <>
      <Headline
        title={t('billing.mandate.headline')}
        message={t('billing.mandate.notice', { days: terms.noticeDays })}
      />
      <TextField
        form={form}
        name="holderName"
        label={t('billing.mandate.holderName')}
        autoComplete="name"
        nextName="iban"
      />
      <TextField
        form={form}
        name="iban"
        label={t('billing.iban')}
        nextName="bic"
        {...CODE_INPUT_PROPS}
      />
      <TextField
        form={form}
        name="bic"
        label={t('billing.bic')}
        hint={t('billing.mandate.bicHint')}
        nextName="address.street"
        {...CODE_INPUT_PROPS}
      />
      <Section title={t('billing.mandate.address')}>
        {ADDRESS_FIELDS.map(({ name, ...inputProps }) => (
          <TextField
            key={name}
            form={form}
            name={`address.${name}`}
            label={t(`billing.mandate.${name}`)}
            rules={addressRules[name]}
            {...inputProps}
          />
        ))}
        <CountryField form={form} name="address.country" />
      </Section>
      <Section title={t('billing.mandate.termsTitle')}>
        <Card>
          <AppText variant="caption">{t('billing.mandate.terms', terms)}</AppText>
          <AppText variant="caption">
            {t('billing.mandate.creditor', { ...terms, days: terms.noticeDays })}
          </AppText>
        </Card>
      </Section>
    </>
  );
}

export function MandateFormScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { showToast } = useOverlays();
  const query = useBillingOverviewQuery();
  const signMandate = useSignMandateMutation();
  const form = useApiForm({
    schemaName: 'MandateInput',
    defaultValues: {
      holderName: user.name,
      iban: '',
      bic: '',
      address: { street: '', postalCode: '', town: '', country: '' },
    },
    async onSubmit(values) {
      await signMandate.mutateAsync(values);
      showToast(t('billing.mandate.signed'));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  return (
    <Screen
      isDismissible
      title={t('billing.kinds.sepa')}
      query={query}
      footer={
        query.data?.mandateTerms && <SubmitButton form={form} label={t('billing.mandate.sign')} />
      }
    >
      {({ mandateTerms }) =>
        mandateTerms ? (
          <MandateFields form={form} terms={mandateTerms} />
        ) : (
          <Banner message={t('errors.sepa_unavailable')} />
        )
      }
    </Screen>
  );
}
