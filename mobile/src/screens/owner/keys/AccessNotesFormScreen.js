import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { Screen } from '../../../components/common/Screen';
import { TextField } from '../../../components/forms/Fields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useOverlays } from '../../../context/OverlayContext';
import { useAccessNotesQuery, useSaveAccessNotesMutation } from '../../../queries/accessNotes';

function AccessNotesForm({ propertyId, text, navigation }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { mutateAsync: saveNotes } = useSaveAccessNotesMutation(propertyId);
  const form = useApiForm({
    schemaName: 'AccessNotesInput',
    defaultValues: { text },
    async onSubmit(values) {
      await saveNotes(values);
      showToast(t('keys.notes.saved'));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  return (
    <Screen
      isDismissible
      title={t('keys.notes.title')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <TextField
        form={form}
        name="text"
        rules={{ required: false }}
        label={t('keys.notes.label')}
        placeholder={t('keys.notes.placeholder')}
        hint={t('keys.notes.hint')}
        multiline
        // Keeps the codes out of the keyboard's dictionary and the autofill service.
        autoCorrect={false}
        autoComplete="off"
      />
      <Banner icon="lock-closed" message={t('keys.notes.privacy')} />
    </Screen>
  );
}

export function AccessNotesFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { propertyId } = route.params;
  const query = useAccessNotesQuery(propertyId);
  if (!query.data) return <Screen isDismissible title={t('keys.notes.title')} query={query} />;
  return <AccessNotesForm propertyId={propertyId} text={query.data.text} navigation={navigation} />;
}
