import { useTranslation } from 'react-i18next';

import { EditorScreen, RecordLoader, useEditorForm } from './EditorScreen';
import { buildCategoryOptions, LANGUAGE_OPTIONS } from './options';
import { ChipField, TextField } from '../../../components/forms/Fields';
import { useTeamMemberQuery, useUpdateMemberMutation } from '../../../queries/team';

function TeamMemberForm({ member: { id, name, professional } }) {
  const { t } = useTranslation();
  const { bio, categories, languages } = professional ?? {};
  const form = useEditorForm({
    schemaName: 'TeamMemberPatch',
    defaultValues: professional ? { name, bio, categories, languages } : { name },
    saveValues: useUpdateMemberMutation(id).mutateAsync,
  });
  const bindField = (field) => ({ form, name: field, label: t(`operator.fields.${field}`) });
  return (
    <EditorScreen form={form} title={t('operator.team.edit')}>
      <TextField {...bindField('name')} rules={{ required: true }} autoCapitalize="words" />
      {professional && (
        <>
          <TextField {...bindField('bio')} hint={t('operator.team.bioHint')} multiline />
          <ChipField {...bindField('categories')} options={buildCategoryOptions(t)} />
          <ChipField {...bindField('languages')} options={LANGUAGE_OPTIONS} />
        </>
      )}
    </EditorScreen>
  );
}

export function TeamMemberFormScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('operator.team.edit')} query={useTeamMemberQuery(route.params.userId)}>
      {(member) => <TeamMemberForm member={member} />}
    </RecordLoader>
  );
}
