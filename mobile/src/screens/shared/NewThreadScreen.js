import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';
import { Headline } from '../../components/common/Section';
import { TextField } from '../../components/forms/Fields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useApiForm } from '../../components/forms/useApiForm';
import { useCreateThreadMutation } from '../../queries/threads';

export function NewThreadScreen({ navigation, route }) {
  const { t } = useTranslation();
  const creation = useCreateThreadMutation();
  const form = useApiForm({
    schemaName: 'ThreadInput',
    defaultValues: { subject: route.params?.subject ?? '' },
    async onSubmit(values) {
      navigation.replace('Thread', { threadId: (await creation.mutateAsync(values)).id });
    },
  });
  return (
    <Screen
      isDismissible
      title={t('chat.newThread')}
      footer={<SubmitButton form={form} label={t('chat.startThread')} />}
    >
      <Headline title={t('chat.newThreadTitle')} message={t('chat.newThreadMessage')} />
      <TextField form={form} name="subject" label={t('chat.subject')} autoFocus submitsForm />
    </Screen>
  );
}
