import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen, useEditorForm } from './EditorScreen';
import { buildCategoryOptions, LANGUAGE_OPTIONS } from './options';
import { AppText } from '../../../components/common/AppText';
import { ChipField, EmailField, TextField } from '../../../components/forms/Fields';
import { SwitchField } from '../../../components/forms/SwitchField';
import { useInviteMemberMutation } from '../../../queries/team';

const ROLE_ICONS = { crew: 'construct', support: 'headset' };

export function TeamInvitationScreen() {
  const { t } = useTranslation();
  const form = useEditorForm({
    schemaName: 'InvitationInput',
    defaultValues: {
      role: 'crew',
      name: '',
      email: '',
      locale: 'es',
      categories: [],
      vetted: false,
    },
    saveValues: useInviteMemberMutation().mutateAsync,
    successMessage: t('operator.team.invitationSent'),
  });
  const role = useWatch({ control: form.control, name: 'role' });
  const bindField = (name) => ({ form, name, label: t(`operator.fields.${name}`) });

  return (
    <EditorScreen
      form={form}
      title={t('operator.team.invite')}
      submitLabel={t('operator.team.sendInvitation')}
      submitIcon="paper-plane"
    >
      <AppText color="textSecondary">{t('operator.team.invitationMessage')}</AppText>
      <ChipField
        {...bindField('role')}
        hint={t(`operator.team.roleHints.${role}`)}
        options={Object.entries(ROLE_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`operator.team.roles.${value}`),
        }))}
      />
      <TextField {...bindField('name')} autoCapitalize="words" nextName="email" />
      <EmailField form={form} autoComplete="off" />
      <ChipField {...bindField('locale')} options={LANGUAGE_OPTIONS} />
      {role === 'crew' && (
        <>
          <ChipField {...bindField('categories')} options={buildCategoryOptions(t)} />
          <SwitchField
            form={form}
            name="vetted"
            title={t('operator.fields.vetted')}
            subtitle={t('operator.team.vettedHint')}
          />
        </>
      )}
    </EditorScreen>
  );
}
