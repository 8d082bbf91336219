import { useTranslation } from 'react-i18next';

import { NewPasswordField } from './NewPasswordField';
import { Banner } from '../../components/common/Banner';
import { Screen } from '../../components/common/Screen';
import { Headline } from '../../components/common/Section';
import { EmailField, TextField } from '../../components/forms/Fields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useApiForm } from '../../components/forms/useApiForm';
import { useSignUpMutation } from '../../queries/auth';

export function SignUpScreen() {
  const { t, i18n } = useTranslation();
  const signUp = useSignUpMutation();
  const form = useApiForm({
    schemaName: 'SignUpInput',
    defaultValues: { name: '', email: '', password: '' },
    onSubmit: (values) => signUp.mutateAsync({ ...values, locale: i18n.language }),
  });
  return (
    <Screen footer={<SubmitButton form={form} label={t('auth.createAccount')} />}>
      <Headline title={t('auth.signUpTitle')} message={t('auth.signUpMessage')} />
      <TextField
        form={form}
        name="name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        nextName="email"
      />
      <EmailField form={form} nextName="password" />
      <NewPasswordField form={form} label={t('auth.password')} />
      <Banner icon="shield-checkmark" message={t('auth.privacy')} />
    </Screen>
  );
}
