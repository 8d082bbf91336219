import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { CardRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { DateField, TextField } from '../../../components/forms/Fields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { getBusinessDate } from '../../../utils/dates';
import { joinParts } from '../../../utils/formatters';

const NEW_APPLIANCE = { kind: '', brand: '', model: '', installedOn: null, warrantyEndsOn: null };

function ApplianceForm({ appliance, onSave, onRemove }) {
  const { t } = useTranslation();
  const form = useApiForm({
    schemaName: 'ApplianceInput',
    defaultValues: appliance ?? NEW_APPLIANCE,
    onSubmit: onSave,
  });
  return (
    <>
      <TextField
        form={form}
        name="kind"
        label={t('properties.appliances.kind')}
        placeholder={t('properties.appliances.kindPlaceholder')}
        nextName="brand"
      />
      <TextField
        form={form}
        name="brand"
        label={t('properties.appliances.brand')}
        nextName="model"
      />
      <TextField
        form={form}
        name="model"
        label={t('properties.appliances.model')}
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateField
        form={form}
        name="installedOn"
        label={t('properties.appliances.installedOn')}
        maximumDate={getBusinessDate()}
        isClearable
      />
      <DateField
        form={form}
        name="warrantyEndsOn"
        label={t('properties.appliances.warrantyEndsOn')}
        isClearable
      />
      <SubmitButton form={form} label={t('common.done')} />
      {appliance && <Button variant="destructive" label={t('common.remove')} onPress={onRemove} />}
    </>
  );
}

export function ApplianceList({ form }) {
  const { t } = useTranslation();
  const { value: appliances, onChange } = useController({
    control: form.control,
    name: 'appliances',
  }).field;
  // An index one past the end adds an appliance.
  const [editedIndex, setEditedIndex] = useState(null);

  function replaceEdited(...replacements) {
    onChange([
      ...appliances.slice(0, editedIndex),
      ...replacements,
      ...appliances.slice(editedIndex + 1),
    ]);
    setEditedIndex(null);
  }

  return (
    <>
      {appliances.map(({ kind, brand, model }, index) => (
        <CardRow
          key={index}
          icon="hardware-chip"
          tone="info"
          title={kind}
          subtitle={joinParts(brand, model)}
          onPress={() => setEditedIndex(index)}
        />
      ))}
      <Button
        variant="tinted"
        icon="add"
        label={t('properties.appliances.add')}
        onPress={() => setEditedIndex(appliances.length)}
      />
      <Sheet
        isOpen={editedIndex !== null}
        title={t('properties.appliances.sheetTitle')}
        onClose={() => setEditedIndex(null)}
      >
        <ApplianceForm
          appliance={appliances[editedIndex]}
          onSave={replaceEdited}
          onRemove={() => replaceEdited()}
        />
      </Sheet>
    </>
  );
}
