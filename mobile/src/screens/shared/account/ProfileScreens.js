import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Screen } from '../../../components/common/Screen';
import { TextField } from '../../../components/forms/Fields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useSaveForm } from '../../../components/forms/useSaveForm';
import { useSession } from '../../../context/SessionContext';
import { useUpdateProfileMutation } from '../../../queries/account';

/** Edits some of the user's fields. `fields` maps each name to its TextField props. */
function ProfileFormScreen({ title, introduction, fields }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const names = Object.keys(fields);
  const form = useSaveForm({
    schemaName: 'UserPatch',
    defaultValues: Object.fromEntries(names.map((name) => [name, user[name] ?? ''])),
    onSubmit: useUpdateProfileMutation().mutateAsync,
    successMessage: t('account.saved'),
  });
  return (
    <Screen title={title} footer={<SubmitButton form={form} label={t('common.save')} />}>
      <AppText color="textSecondary">{introduction}</AppText>
      {names.map((name) => (
        <TextField key={name} form={form} name={name} {...fields[name]} />
      ))}
    </Screen>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <ProfileFormScreen
      title={t('account.routes.Profile')}
      introduction={t('account.profile.introduction')}
      fields={{
        name: {
          label: t('auth.name'),
          rules: { required: true },
          autoComplete: 'name',
          autoCapitalize: 'words',
          nextName: 'phone',
        },
        phone: {
          label: t('account.profile.phone'),
          hint: t('account.profile.phoneHint'),
          inputMode: 'tel',
          autoComplete: 'tel',
          submitsForm: true,
        },
      }}
    />
  );
}

export function BillingDetailsScreen() {
  const { t } = useTranslation();
  return (
    <ProfileFormScreen
      title={t('account.routes.BillingDetails')}
      introduction={t('account.billing.introduction')}
      fields={{
        billingName: {
          label: t('account.billing.name'),
          hint: t('account.billing.nameHint'),
          autoComplete: 'name',
          autoCapitalize: 'words',
          nextName: 'billingAddress',
        },
        billingAddress: {
          label: t('account.billing.address'),
          autoComplete: 'street-address',
          multiline: true,
        },
        taxId: {
          label: t('account.billing.taxId'),
          hint: t('account.billing.taxIdHint'),
          autoCapitalize: 'characters',
          autoCorrect: false,
          submitsForm: true,
        },
      }}
    />
  );
}
