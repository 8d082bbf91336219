// The screens that exchange an emailed code and a new password for a session.
import { useTranslation } from 'react-i18next';

import { NewPasswordField } from './NewPasswordField';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { Headline } from '../../components/common/Section';
import { useAction } from '../../components/common/useAction';
import { EmailField, TextField } from '../../components/forms/Fields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useApiForm } from '../../components/forms/useApiForm';
import {
  useAcceptInvitationMutation,
  useConfirmPasswordResetMutation,
  useRequestPasswordResetMutation,
} from '../../queries/auth';

function useCodeForm(email, mutation) {
  return useApiForm({
    schemaName: 'CodeRedemptionInput',
    defaultValues: { email, code: '', password: '' },
    onSubmit: mutation.mutateAsync,
  });
}

function CodeFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name="code"
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        nextName="password"
      />
      <NewPasswordField form={form} label={t('auth.newPassword')} />
    </>
  );
}

export function ResetPasswordScreen({ route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const form = useCodeForm(email, useConfirmPasswordResetMutation());
  const requestReset = useRequestPasswordResetMutation();
  const resend = useAction(() => requestReset.mutateAsync({ email }), {
    successMessage: t('auth.codeSent'),
  });
  return (
    <Screen footer={<SubmitButton form={form} label={t('auth.savePassword')} />}>
      <Headline title={t('auth.resetTitle')} message={t('auth.resetMessage', { email })} />
      <CodeFields form={form} />
      <Button variant="text" label={t('auth.resendCode')} {...resend} />
    </Screen>
  );
}

export function InvitationScreen({ route }) {
  const { t } = useTranslation();
  const form = useCodeForm(route.params.email, useAcceptInvitationMutation());
  return (
    <Screen footer={<SubmitButton form={form} label={t('auth.join')} />}>
      <Headline title={t('auth.invitationTitle')} message={t('auth.invitationMessage')} />
      <EmailField form={form} nextName="code" />
      <CodeFields form={form} />
    </Screen>
  );
}
