import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components/common/Sheet';
import { ChipField } from '../../../components/forms/Fields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { useTriageRequestMutation } from '../../../queries/staffQueue';
import { getEnumValues } from '../../../services/apiRules';
import { CATEGORY_APPEARANCES } from '../../../styles/appearances';

export function TriageSheet({ request, onClose }) {
  const { t } = useTranslation();
  const { mutateAsync } = useTriageRequestMutation(request.id);
  const form = useApiForm({
    schemaName: 'TriageInput',
    defaultValues: { category: request.category, urgency: request.urgency },
    async onSubmit(values) {
      await mutateAsync(values);
      onClose();
    },
  });
  return (
    <Sheet title={t('support.triage.title')} onClose={onClose}>
      <ChipField
        form={form}
        name="category"
        label={t('support.triage.category')}
        options={getEnumValues('Category').map((value) => ({
          value,
          label: t(`common.categories.${value}`),
          icon: CATEGORY_APPEARANCES[value].icon,
        }))}
      />
      <ChipField
        form={form}
        name="urgency"
        label={t('support.triage.urgency')}
        options={getEnumValues('Urgency').map((value) => ({
          value,
          label: t(`common.urgencyStatus.${value}`),
        }))}
      />
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}
