import { useTranslation } from 'react-i18next';

import { EditorScreen, RecordLoader, useEditorForm } from './EditorScreen';
import { Headline } from '../../../components/common/Section';
import { AmountField, IntegerField } from '../../../components/forms/NumberFields';
import {
  useOperatorSettingsQuery,
  useUpdateOperatorSettingsMutation,
} from '../../../queries/operatorSettings';
import { parseCents } from '../../../utils/amounts';
import { formatCentsInput, parseDecimal } from '../../../utils/numbers';

function CalloutFeeForm({ settings }) {
  const { t, i18n } = useTranslation();
  const updateSettings = useUpdateOperatorSettingsMutation();
  const form = useEditorForm({
    schemaName: 'OperatorSettingsPatch',
    defaultValues: {
      calloutCents: formatCentsInput(settings.calloutCents, i18n.language),
      calloutVatRate: String(settings.calloutVatRate),
    },
    saveValues: (values) =>
      updateSettings.mutateAsync({
        calloutCents: parseCents(values.calloutCents),
        calloutVatRate: parseDecimal(values.calloutVatRate),
      }),
  });
  return (
    <EditorScreen form={form} title={t('operator.fields.calloutCents')}>
      <Headline title={t('operator.callout.title')} message={t('operator.callout.message')} />
      <AmountField
        form={form}
        name="calloutCents"
        label={t('operator.prices.grossPrice')}
        nextName="calloutVatRate"
      />
      <IntegerField
        form={form}
        name="calloutVatRate"
        label={t('operator.fields.vatRate')}
        unit="%"
        submitsForm
      />
    </EditorScreen>
  );
}

export function CalloutFeeScreen() {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('operator.fields.calloutCents')} query={useOperatorSettingsQuery()}>
      {(settings) => <CalloutFeeForm settings={settings} />}
    </RecordLoader>
  );
}
