import { useTranslation } from 'react-i18next';

import { CurrentPasswordField } from './CurrentPasswordField';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Headline } from '../../../components/common/Section';
import { TextField } from '../../../components/forms/Fields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { useSession } from '../../../context/SessionContext';
import { useDeleteAccountMutation } from '../../../queries/account';

const CONFIRMATION_WORD = 'DELETE';
const STAFF_CONSEQUENCES = [
  { name: 'profile', icon: 'trash', tone: 'error' },
  { name: 'evidence', icon: 'archive', tone: 'info' },
];
const CONSEQUENCES = {
  owner: [
    { name: 'records', icon: 'trash', tone: 'error' },
    { name: 'work', icon: 'construct', tone: 'warning' },
    { name: 'keys', icon: 'key', tone: 'warning' },
    { name: 'invoices', icon: 'receipt', tone: 'info' },
  ],
  crew: [...STAFF_CONSEQUENCES, { name: 'jobs', icon: 'construct', tone: 'warning' }],
  support: STAFF_CONSEQUENCES,
};

export function AccountDeletionScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const footer = (
    <>
      <Button
        variant="destructive"
        label={t('common.continue')}
        onPress={() => navigation.navigate('AccountDeletionConfirmation')}
      />
      <Button
        variant="text"
        label={t('account.deletion.exportFirst')}
        onPress={() => navigation.navigate('DataExport')}
      />
    </>
  );
  return (
    <Screen title={t('account.routes.AccountDeletion')} footer={footer}>
      <Headline title={t('account.deletion.title')} />
      <CardList>
        {CONSEQUENCES[user.role].map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            {...appearance}
            title={t(`account.deletion.${name}.title`)}
            subtitle={t(`account.deletion.${name}.message`)}
          />
        ))}
      </CardList>
    </Screen>
  );
}

export function AccountDeletionConfirmationScreen() {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccountMutation();
  const form = useApiForm({
    schemaName: 'AccountDeletionInput',
    defaultValues: { confirmation: '', password: '' },
    onSubmit: ({ password }) =>
      deleteAccount.mutateAsync({ confirmation: CONFIRMATION_WORD, password }),
  });
  const instruction = t('account.deletion.typeWord', { word: CONFIRMATION_WORD });
  return (
    <Screen
      title={t('account.routes.AccountDeletion')}
      footer={
        <SubmitButton form={form} variant="destructive" label={t('account.deletion.confirm')} />
      }
    >
      <Headline
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage')}
      />
      <TextField
        form={form}
        name="confirmation"
        label={instruction}
        validate={(value) =>
          value.trim().toUpperCase() === CONFIRMATION_WORD
            ? undefined
            : t('account.deletion.wrongWord', { word: CONFIRMATION_WORD })
        }
        autoCapitalize="characters"
        autoCorrect={false}
        nextName="password"
      />
      <CurrentPasswordField form={form} />
    </Screen>
  );
}
