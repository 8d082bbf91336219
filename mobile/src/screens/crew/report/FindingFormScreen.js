import { useTranslation } from 'react-i18next';

import { CameraField } from './CameraField';
import { Screen } from '../../../components/common/Screen';
import { Headline } from '../../../components/common/Section';
import { ChipField, TextField } from '../../../components/forms/Fields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useWriteQueue } from '../../../context/DataContext';
import { useVisitReportQuery } from '../../../queries/visitReports';
import { getEnumValues } from '../../../services/apiRules';
import { buildFindingOperation } from '../../../services/visitReports';
import { CATEGORY_APPEARANCES } from '../../../styles/appearances';

const NEW_FINDING = { note: '', photos: [], category: 'other', urgency: 'normal' };

/** With an `operationId` it edits that queued finding. */
export function FindingFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { visitId, operationId } = route.params;
  const queue = useWriteQueue();
  const queuedFinding = useVisitReportQuery(visitId).data?.findings.find(
    ({ id }) => id === operationId,
  );
  const { note, photos, category, urgency } = queuedFinding ?? NEW_FINDING;
  const form = useApiForm({
    schemaName: 'FindingInput',
    defaultValues: { note, photos, category, urgency },
    async onSubmit(values) {
      await queue.enqueueOperation(buildFindingOperation(visitId, values), {
        replacedId: operationId,
      });
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  return (
    <Screen
      title={t('care.finding.flag')}
      footer={<SubmitButton form={form} label={t('care.finding.send')} />}
    >
      <Headline title={t('care.finding.headline')} message={t('care.finding.message')} />
      <CameraField
        form={form}
        label={t('care.finding.photos')}
        maxCount={form.inputRules.photoKeys.maxItems}
      />
      <TextField form={form} name="note" label={t('care.finding.note')} multiline />
      <ChipField
        form={form}
        name="category"
        label={t('care.finding.category')}
        options={getEnumValues('Category').map((value) => ({
          value,
          label: t(`common.categories.${value}`),
          icon: CATEGORY_APPEARANCES[value].icon,
        }))}
      />
      <ChipField
        form={form}
        name="urgency"
        label={t('care.finding.urgency')}
        options={getEnumValues('Urgency').map((value) => ({
          value,
          label: t(`common.urgencyStatus.${value}`),
        }))}
      />
    </Screen>
  );
}
