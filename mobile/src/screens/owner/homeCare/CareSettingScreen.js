import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/common/Chips';
import { Screen } from '../../../components/common/Screen';
import { Headline } from '../../../components/common/Section';
import { TextField } from '../../../components/forms/Fields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useCareStatusQuery, useUpdateCareSettingsMutation } from '../../../queries/homeCare';

// An empty value clears the interval, whereas the allowance always has one.
const SETTINGS = {
  inspectionIntervalDays: { presets: ['30', '45', '60', ''], isRequired: false },
  dailyAllowanceLitres: { presets: ['10', '150', '500', '1000'], isRequired: true },
};

function SettingForm({ propertyId, name, value, navigation }) {
  const { t } = useTranslation();
  const { presets, isRequired } = SETTINGS[name];
  const textKey = `care.settings.${name}`;
  const { mutateAsync: updateSettings } = useUpdateCareSettingsMutation(propertyId);
  const form = useApiForm({
    schemaName: 'CareSettingsPatch',
    defaultValues: { [name]: String(value ?? '') },
    async onSubmit(values) {
      await updateSettings({ [name]: values[name].trim() ? Number(values[name]) : null });
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  return (
    <Screen
      title={t(`${textKey}.title`)}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <Headline title={t(`${textKey}.headline`)} message={t(`${textKey}.message`)} />
      <ChipGroup
        options={presets.map((preset) => ({
          value: preset,
          label: preset
            ? t(`${textKey}.preset`, { value: Number(preset) })
            : t('care.settings.none'),
        }))}
        value={form.watch(name)}
        onChange={(preset) =>
          form.setValue(name, preset, { shouldDirty: true, shouldValidate: true })
        }
      />
      <TextField
        form={form}
        name={name}
        label={t(`${textKey}.label`)}
        hint={t(`${textKey}.hint`)}
        inputMode="numeric"
        rules={{ required: isRequired }}
        validate={(text) => (/^\d*$/.test(text.trim()) ? undefined : t('care.settings.digitsOnly'))}
        submitsForm
      />
    </Screen>
  );
}

/** Edits the one setting that the route's `name` selects. */
export function CareSettingScreen({ navigation, route }) {
  const { propertyId, name } = route.params;
  const query = useCareStatusQuery(propertyId);
  if (!query.data) return <Screen query={query} />;
  return <SettingForm {...{ propertyId, name, navigation }} value={query.data[name]} />;
}
