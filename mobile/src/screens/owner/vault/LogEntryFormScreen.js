import { useTranslation } from 'react-i18next';

import { buildColourOptions } from './ColourChips';
import { Screen } from '../../../components/common/Screen';
import { ChipField, DateField, TextField } from '../../../components/forms/Fields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useSaveForm } from '../../../components/forms/useSaveForm';
import { useWriteQueue } from '../../../context/DataContext';
import { useUpdateLogEntryMutation, useVaultOperations } from '../../../queries/vault';
import { getEnumValues } from '../../../services/apiRules';
import { buildCreateLogEntryOperation } from '../../../services/vault';
import { getBusinessDate } from '../../../utils/dates';

/** A null `colour` lets the server choose the colour of the entry's kind. */
function buildDefaultValues(source = {}) {
  const { kind = 'note', title = '', body = '', colour = null, date = getBusinessDate() } = source;
  return { kind, title, body, colour, date };
}

/** Edits `entry`, or the queued entry with `operationId`. With neither, it adds an entry. */
export function LogEntryFormScreen({ route }) {
  const { t } = useTranslation();
  const { propertyId, entry, operationId } = route.params;
  const queue = useWriteQueue();
  const operation = useVaultOperations(propertyId).find(({ id }) => id === operationId);
  const updateEntry = useUpdateLogEntryMutation(entry?.id);
  const enqueueEntry = (fields) =>
    queue.enqueueOperation(buildCreateLogEntryOperation(propertyId, fields), {
      replacedId: operationId,
    });
  const form = useSaveForm({
    schemaName: 'LogEntryInput',
    defaultValues: buildDefaultValues(entry ?? operation?.body),
    onSubmit: entry ? updateEntry.mutateAsync : enqueueEntry,
  });
  const kindOptions = getEnumValues('LogEntryKind').map((value) => ({
    value,
    label: t(`vault.kinds.${value}`),
  }));
  const automaticColourOptions = entry ? [] : [{ value: null, label: t('vault.entry.byKind') }];
  return (
    <Screen
      isDismissible
      title={t(entry ? 'vault.entry.edit' : 'vault.entry.new')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <ChipField form={form} name="kind" label={t('vault.entry.kind')} options={kindOptions} />
      <TextField form={form} name="title" label={t('vault.fields.title')} nextName="body" />
      <TextField form={form} name="body" label={t('vault.entry.body')} multiline />
      <DateField form={form} name="date" label={t('vault.fields.date')} />
      <ChipField
        form={form}
        name="colour"
        label={t('vault.entry.colour')}
        hint={t('vault.entry.colourHint')}
        options={[...automaticColourOptions, ...buildColourOptions(t)]}
      />
    </Screen>
  );
}
