import { useTranslation } from 'react-i18next';

import { EditorScreen, RecordLoader, useEditorForm } from './EditorScreen';
import { MissingSettingsBanner } from './MissingSettingsBanner';
import { AppText } from '../../../components/common/AppText';
import { Section } from '../../../components/common/Section';
import { TextField } from '../../../components/forms/Fields';
import { CoordinateField, IntegerField } from '../../../components/forms/NumberFields';
import {
  useOperatorSettingsQuery,
  useUpdateOperatorSettingsMutation,
} from '../../../queries/operatorSettings';
import { parseDecimal } from '../../../utils/numbers';

const TEXT_FIELDS = [
  'companyName',
  'companyAddress',
  'taxId',
  'phone',
  'iban',
  'bic',
  'creditorId',
];
const NUMBER_FIELDS = ['serviceAreaLat', 'serviceAreaLng', 'serviceAreaRadiusKm'];
const IDENTIFIER_PROPS = { autoCapitalize: 'characters', autoCorrect: false };

function mapFields(names, getValue) {
  return Object.fromEntries(names.map((name) => [name, getValue(name)]));
}

function SettingsForm({ settings }) {
  const { t } = useTranslation();
  const updateSettings = useUpdateOperatorSettingsMutation();
  const form = useEditorForm({
    schemaName: 'OperatorSettingsPatch',
    defaultValues: mapFields([...TEXT_FIELDS, ...NUMBER_FIELDS], (name) =>
      String(settings[name] ?? ''),
    ),
    saveValues: (values) =>
      updateSettings.mutateAsync({
        ...mapFields(TEXT_FIELDS, (name) => values[name].trim() || null),
        ...mapFields(NUMBER_FIELDS, (name) => parseDecimal(values[name])),
      }),
  });
  const bindField = (name) => ({ form, name, label: t(`operator.fields.${name}`) });
  // The details can be filled in over several visits, but a saved one cannot be emptied.
  const bindDetail = (name) => ({
    ...bindField(name),
    rules: { required: Boolean(settings[name]) },
  });

  return (
    <EditorScreen form={form} title={t('operator.titles.Settings')}>
      <MissingSettingsBanner settings={settings} />
      <Section title={t('operator.settings.company')}>
        <AppText variant="caption">{t('operator.settings.companyHint')}</AppText>
        <TextField
          {...bindDetail('companyName')}
          autoCapitalize="words"
          nextName="companyAddress"
        />
        <TextField {...bindDetail('companyAddress')} autoComplete="street-address" multiline />
        <TextField {...bindDetail('taxId')} {...IDENTIFIER_PROPS} nextName="phone" />
        <TextField
          {...bindDetail('phone')}
          hint={t('operator.settings.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
          nextName="iban"
        />
      </Section>
      <Section title={t('operator.settings.bank')}>
        <TextField {...bindDetail('iban')} {...IDENTIFIER_PROPS} nextName="bic" />
        <TextField
          {...bindField('bic')}
          {...IDENTIFIER_PROPS}
          hint={t('operator.settings.bicHint')}
          nextName="creditorId"
        />
        <TextField
          {...bindDetail('creditorId')}
          {...IDENTIFIER_PROPS}
          hint={t('operator.settings.creditorIdHint')}
        />
      </Section>
      <Section title={t('operator.settings.area')}>
        <AppText variant="caption">{t('operator.settings.areaHint')}</AppText>
        <CoordinateField {...bindField('serviceAreaLat')} nextName="serviceAreaLng" />
        <CoordinateField {...bindField('serviceAreaLng')} nextName="serviceAreaRadiusKm" />
        <IntegerField {...bindField('serviceAreaRadiusKm')} unit="km" submitsForm />
      </Section>
    </EditorScreen>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('operator.titles.Settings')} query={useOperatorSettingsQuery()}>
      {(settings) => <SettingsForm settings={settings} />}
    </RecordLoader>
  );
}
