import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/common/Screen';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useOverlays } from '../../../context/OverlayContext';

/** A `useApiForm` whose screen closes with a toast once `saveValues` resolves. */
export function useEditorForm({ saveValues, successMessage, ...formOptions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const form = useApiForm({
    ...formOptions,
    async onSubmit(values) {
      await saveValues(values);
      showToast(successMessage ?? t('operator.saved'));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  return form;
}

export function EditorScreen({ form, submitLabel, submitIcon, ...screenProps }) {
  const { t } = useTranslation();
  const label = submitLabel ?? t('common.save');
  return (
    <Screen
      footer={<SubmitButton form={form} label={label} icon={submitIcon} />}
      {...screenProps}
    />
  );
}

/**
 * Renders `children(record)` once `query` has its record. A form keeps its first values, so a stale
 * copy is held back while the current one loads.
 */
export function RecordLoader({ title, query, children }) {
  const [record, setRecord] = useState();
  // The record is taken once, so that a later refetch cannot unmount the form.
  if (record === undefined && query.data !== undefined && !query.isFetching) setRecord(query.data);
  if (record !== undefined) return children(record);
  return <Screen title={title} query={{ ...query, data: undefined }} />;
}
