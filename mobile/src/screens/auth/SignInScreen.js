import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { Headline } from '../../components/common/Section';
import { EmailField, TextField } from '../../components/forms/Fields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useApiForm } from '../../components/forms/useApiForm';
import { useDependencies } from '../../context/DependenciesContext';
import { useSession } from '../../context/SessionContext';
import { useSignInMutation } from '../../queries/auth';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasExpired } = useSession();
  const { SignInAccessory } = useDependencies();
  const form = useApiForm({
    schemaName: 'SignInInput',
    defaultValues: { email: '', password: '' },
    onSubmit: useSignInMutation().mutateAsync,
  });
  const openWithEmail = (routeName) =>
    navigation.navigate(routeName, { email: form.getValues('email') });

  function submitCredentials(credentials) {
    form.reset(credentials);
    form.submitForm();
  }

  return (
    <Screen
      onBack={() => navigation.popTo('Welcome')}
      footer={<SubmitButton form={form} label={t('auth.signIn')} />}
    >
      <Headline title={t('auth.signInTitle')} message={t('auth.signInMessage')} />
      {hasExpired && <Banner icon="lock-closed" message={t('errors.not_signed_in')} />}
      <EmailField form={form} nextName="password" />
      <TextField
        form={form}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        isPassword
        submitsForm
      />
      <Column gap="none">
        <Button
          variant="text"
          label={t('auth.forgotPassword')}
          onPress={() => openWithEmail('ForgotPassword')}
        />
        <Button
          variant="text"
          label={t('auth.haveInvitation')}
          onPress={() => openWithEmail('Invitation')}
        />
        {SignInAccessory && <SignInAccessory onSelect={submitCredentials} />}
      </Column>
    </Screen>
  );
}
