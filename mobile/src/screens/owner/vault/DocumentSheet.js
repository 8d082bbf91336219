import { useTranslation } from 'react-i18next';

import { RecordActions } from './RecordActions';
import { Button } from '../../../components/common/Button';
import { CardRow } from '../../../components/common/ListRow';
import { PhotoGrid } from '../../../components/common/Photo';
import { Sheet } from '../../../components/common/Sheet';
import { useAction } from '../../../components/common/useAction';
import { useFormatters } from '../../../context/LocaleContext';
import { useShareDownloadMutation } from '../../../queries/files';
import { useDeleteDocumentMutation } from '../../../queries/vault';
import { getFilePath } from '../../../services/files';
import { joinParts } from '../../../utils/formatters';

export function DocumentSheet({ document, onNavigate, onClose }) {
  const { t } = useTranslation();
  const { formatDate, formatBytes } = useFormatters();
  const { title, fileKey, fileName, mime } = document;
  const deleteDocument = useDeleteDocumentMutation(document.id);
  const shareDownload = useShareDownloadMutation();
  const share = useAction(() =>
    shareDownload.mutateAsync({ path: getFilePath(fileKey), name: fileName, mime }),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {document.hasThumbnail && (
        <PhotoGrid photos={[{ fileKey, detail: title }]} columnCount={1} aspectRatio={16 / 9} />
      )}
      <CardRow
        icon={document.hasThumbnail ? 'image' : 'document-text'}
        title={fileName}
        subtitle={joinParts(formatDate(document.date, 'medium'), formatBytes(document.sizeBytes))}
      />
      <Button icon="share-outline" label={t('vault.document.share')} {...share} />
      <RecordActions
        title={title}
        editLabel={t('vault.document.rename')}
        onEdit={() => onNavigate('DocumentEdit', { document })}
        onDelete={deleteDocument.mutateAsync}
      />
    </Sheet>
  );
}
