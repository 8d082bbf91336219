import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/forms/Fields';

export function CurrentPasswordField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="password"
      label={t('account.password.current')}
      autoComplete="current-password"
      isPassword
      {...props}
    />
  );
}
