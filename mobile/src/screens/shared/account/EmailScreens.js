import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentPasswordField } from './CurrentPasswordField';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/common/Screen';
import { Headline } from '../../../components/common/Section';
import { useAction } from '../../../components/common/useAction';
import { EmailField, TextField } from '../../../components/forms/Fields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { useSaveForm } from '../../../components/forms/useSaveForm';
import { useSession } from '../../../context/SessionContext';
import {
  useCancelEmailChangeMutation,
  useConfirmEmailMutation,
  useRequestEmailChangeMutation,
  useSendConfirmationCodeMutation,
} from '../../../queries/account';
import { getUnconfirmedEmail } from '../../../services/account';

export function EmailChangeScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const requestChange = useRequestEmailChangeMutation();
  const form = useApiForm({
    schemaName: 'EmailChangeInput',
    defaultValues: { email: '', password: '' },
    async onSubmit(values) {
      const updatedUser = await requestChange.mutateAsync({
        ...values,
        email: values.email.trim(),
      });
      if (getUnconfirmedEmail(updatedUser)) navigation.replace('EmailConfirmation');
      else navigation.goBack();
    },
  });
  return (
    <Screen
      title={t('account.routes.EmailChange')}
      footer={<SubmitButton form={form} label={t('auth.sendCode')} />}
    >
      <AppText color="textSecondary">
        {t('account.email.changeIntroduction', { email: user.email })}
      </AppText>
      <EmailField form={form} label={t('account.email.new')} nextName="password" />
      <CurrentPasswordField form={form} submitsForm />
    </Screen>
  );
}

export function EmailConfirmationScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  // The address stays on screen while the screen closes after its confirmation.
  const [email] = useState(user.pendingEmail ?? user.email);
  const form = useSaveForm({
    schemaName: 'EmailConfirmationInput',
    defaultValues: { code: '' },
    onSubmit: useConfirmEmailMutation().mutateAsync,
    successMessage: t('account.email.confirmed'),
  });
  const resend = useAction(useSendConfirmationCodeMutation().mutateAsync, {
    successMessage: t('auth.codeSent'),
  });
  const cancelChange = useCancelEmailChangeMutation();
  const cancel = useAction(() => cancelChange.mutateAsync().then(navigation.goBack));
  return (
    <Screen footer={<SubmitButton form={form} label={t('account.email.confirm')} />}>
      <Headline title={t('auth.resetTitle')} message={t('account.email.codeMessage', { email })} />
      <TextField
        form={form}
        name="code"
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        submitsForm
      />
      <Button variant="text" label={t('auth.resendCode')} {...resend} />
      {user.pendingEmail && <Button variant="text" label={t('account.email.keep')} {...cancel} />}
    </Screen>
  );
}
