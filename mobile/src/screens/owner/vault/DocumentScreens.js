import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '../../../components/common/ListRow';
import { Thumbnail } from '../../../components/common/Photo';
import { Screen } from '../../../components/common/Screen';
import { useAction } from '../../../components/common/useAction';
import { DateField, TextField } from '../../../components/forms/Fields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useSaveForm } from '../../../components/forms/useSaveForm';
import { useWriteQueue } from '../../../context/DataContext';
import { useDependencies } from '../../../context/DependenciesContext';
import { useFormatters } from '../../../context/LocaleContext';
import { useUpdateDocumentMutation, useVaultOperations } from '../../../queries/vault';
import {
  buildCreateDocumentOperation,
  checkDocumentSize,
  DOCUMENT_MIME_TYPES,
} from '../../../services/vault';
import { getBusinessDate } from '../../../utils/dates';
import { joinParts } from '../../../utils/formatters';

function isImage(file) {
  return file.mime.startsWith('image/');
}

/** An image's name is made up by the camera, so it suggests no title. */
function suggestTitle(file) {
  return isImage(file) ? '' : file.name.replace(/\.pdf$/i, '').replaceAll('_', ' ');
}

function DocumentForm({ title, form, children }) {
  const { t } = useTranslation();
  return (
    <Screen
      isDismissible
      title={title}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      {children}
      <TextField form={form} name="title" label={t('vault.fields.title')} returnKeyType="done" />
      <DateField
        form={form}
        name="date"
        label={t('vault.fields.date')}
        hint={t('vault.document.dateHint')}
      />
    </Screen>
  );
}

/** Takes a picked `file`, or the `operationId` of a queued upload that the server refused. */
export function DocumentUploadScreen({ route }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { documents } = useDependencies();
  const queue = useWriteQueue();
  const { propertyId, operationId } = route.params;
  const operation = useVaultOperations(propertyId).find(({ id }) => id === operationId);
  const [file, setFile] = useState(route.params.file ?? operation?.attachments[0]);
  const form = useSaveForm({
    schemaName: 'DocumentInput',
    defaultValues: {
      title: operation?.body.title ?? suggestTitle(file),
      date: operation?.body.date ?? getBusinessDate(),
    },
    onSubmit: (fields) =>
      queue.enqueueOperation(buildCreateDocumentOperation(propertyId, file, fields), {
        replacedId: operationId,
      }),
  });
  const replaceFile = useAction(async () => {
    const nextFile = await documents.pickDocument(DOCUMENT_MIME_TYPES);
    if (!nextFile) return;
    checkDocumentSize(nextFile);
    setFile(nextFile);
  });
  return (
    <DocumentForm title={t('vault.document.new')} form={form}>
      <CardRow
        icon="document-text"
        leading={isImage(file) ? <Thumbnail uri={file.uri} /> : undefined}
        title={file.name}
        subtitle={joinParts(file.size && formatBytes(file.size), t('vault.document.replace'))}
        onPress={replaceFile.onPress}
      />
    </DocumentForm>
  );
}

export function DocumentEditScreen({ route }) {
  const { t } = useTranslation();
  const { id, title, date } = route.params.document;
  const form = useSaveForm({
    schemaName: 'DocumentInput',
    defaultValues: { title, date },
    onSubmit: useUpdateDocumentMutation(id).mutateAsync,
  });
  return <DocumentForm title={t('vault.document.rename')} form={form} />;
}
