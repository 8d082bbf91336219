import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CardRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { useAction } from '../../../components/common/useAction';
import { useDependencies } from '../../../context/DependenciesContext';
import { useOverlays } from '../../../context/OverlayContext';
import { checkDocumentSize, DOCUMENT_MIME_TYPES } from '../../../services/vault';

export function AdditionSheet({ propertyId, isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documents, photoLibrary } = useDependencies();
  const { capturePhoto } = useOverlays();

  const addDocument = useAction(async (pickFile) => {
    onClose();
    const file = await pickFile();
    if (!file) return;
    checkDocumentSize(file);
    navigation.navigate('DocumentUpload', { propertyId, file });
  }).onPress;

  function addLogEntry() {
    onClose();
    navigation.navigate('LogEntryForm', { propertyId });
  }

  return (
    <Sheet isOpen={isOpen} title={t('vault.add.title')} onClose={onClose}>
      <CardRow
        icon="document-text"
        title={t('vault.add.file')}
        subtitle={t('vault.add.fileHint')}
        onPress={() => addDocument(() => documents.pickDocument(DOCUMENT_MIME_TYPES))}
      />
      <CardRow
        icon="camera"
        title={t('vault.add.camera')}
        onPress={() => addDocument(() => capturePhoto({ hint: t('vault.add.camera') }))}
      />
      <CardRow
        icon="images"
        title={t('vault.add.library')}
        onPress={() => addDocument(async () => (await photoLibrary.pickPhotos(1))[0])}
      />
      <CardRow
        icon="create"
        tone="success"
        title={t('vault.add.entry')}
        subtitle={t('vault.add.entryHint')}
        onPress={addLogEntry}
      />
    </Sheet>
  );
}
