import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/forms/Fields';

export function NewPasswordField({ form, label }) {
  const { t } = useTranslation();
  const hint = t('auth.passwordHint', { min: form.inputRules.password.minLength });
  return (
    <TextField
      form={form}
      name="password"
      label={label}
      hint={hint}
      autoComplete="new-password"
      isPassword
      submitsForm
    />
  );
}
