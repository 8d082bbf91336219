import { useTranslation } from 'react-i18next';

import { countChanges, ImportPreview } from './ImportPreview';
import { Button } from '../../../components/common/Button';
import { CardList } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { EmptyState } from '../../../components/common/States';
import { useAction } from '../../../components/common/useAction';
import { useDependencies } from '../../../context/DependenciesContext';
import { usePriceImportMutation } from '../../../queries/priceItems';

const TIP_ICONS = { columns: 'grid', matching: 'git-compare' };

function ImportInstructions() {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="document-text"
        title={t('operator.import.introTitle')}
        message={t('operator.import.introMessage')}
      />
      <CardList>
        {Object.entries(TIP_ICONS).map(([tip, icon]) => (
          <ListRow
            key={tip}
            icon={icon}
            title={t(`operator.import.${tip}Title`)}
            subtitle={t(`operator.import.${tip}Message`)}
          />
        ))}
      </CardList>
    </>
  );
}

export function PriceImportScreen({ navigation }) {
  const { t } = useTranslation();
  const { documents } = useDependencies();
  const previewImport = usePriceImportMutation({ isPreview: true });
  const applyImport = usePriceImportMutation({ isPreview: false });
  const { data: preview, variables: file } = previewImport;
  const changeCount = preview ? countChanges(preview) : 0;

  // Phones report many MIME types for CSV, so the picker offers every file.
  const chooseAction = useAction(async () => {
    const chosenFile = await documents.pickDocument();
    if (chosenFile) await previewImport.mutateAsync(chosenFile);
  });
  const applyAction = useAction(
    async () => {
      await applyImport.mutateAsync(file);
      navigation.goBack();
    },
    { successMessage: t('operator.import.applied') },
  );

  return (
    <Screen
      title={t('operator.import.title')}
      footer={
        <>
          {changeCount > 0 && (
            <Button
              icon="checkmark-circle"
              label={t('operator.import.apply', { count: changeCount })}
              {...applyAction}
            />
          )}
          <Button
            variant={changeCount > 0 ? 'text' : 'primary'}
            label={t(preview ? 'operator.import.chooseAnother' : 'operator.import.choose')}
            {...chooseAction}
          />
        </>
      }
    >
      {preview ? <ImportPreview preview={preview} fileName={file.name} /> : <ImportInstructions />}
    </Screen>
  );
}
