import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';
import { Headline } from '../../components/common/Section';
import { EmailField } from '../../components/forms/Fields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useApiForm } from '../../components/forms/useApiForm';
import { BlossomBadge } from '../../components/illustrations/BlossomBadge';
import { useRequestPasswordResetMutation } from '../../queries/auth';

export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const requestReset = useRequestPasswordResetMutation();
  const form = useApiForm({
    schemaName: 'PasswordResetInput',
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      await requestReset.mutateAsync({ email });
      navigation.navigate('ResetPassword', { email: email.trim() });
    },
  });
  return (
    <Screen footer={<SubmitButton form={form} label={t('auth.sendCode')} />}>
      <BlossomBadge icon="key" />
      <Headline title={t('auth.forgotTitle')} message={t('auth.forgotMessage')} />
      <EmailField form={form} submitsForm />
    </Screen>
  );
}
