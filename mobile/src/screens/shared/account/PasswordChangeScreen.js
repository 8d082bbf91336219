import { useTranslation } from 'react-i18next';

import { CurrentPasswordField } from './CurrentPasswordField';
import { AppText } from '../../../components/common/AppText';
import { Screen } from '../../../components/common/Screen';
import { TextField } from '../../../components/forms/Fields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useSaveForm } from '../../../components/forms/useSaveForm';
import { useChangePasswordMutation } from '../../../queries/account';

export function PasswordChangeScreen() {
  const { t } = useTranslation();
  const form = useSaveForm({
    schemaName: 'PasswordChangeInput',
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: useChangePasswordMutation().mutateAsync,
    successMessage: t('account.password.changed'),
  });
  return (
    <Screen
      title={t('account.routes.PasswordChange')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <AppText color="textSecondary">{t('account.password.introduction')}</AppText>
      <CurrentPasswordField form={form} name="currentPassword" nextName="newPassword" />
      <TextField
        form={form}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', { min: form.inputRules.newPassword.minLength })}
        autoComplete="new-password"
        isPassword
        submitsForm
      />
    </Screen>
  );
}
