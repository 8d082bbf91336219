import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { useAction } from '../../../components/common/useAction';

/** The edit and delete buttons of a document or log entry named `title`. */
export function RecordActions({ title, editLabel, onEdit, onDelete }) {
  const { t } = useTranslation();
  const deleteAction = useAction(onDelete, {
    confirmation: {
      title: t('vault.deletion.title', { title }),
      message: t('vault.deletion.message'),
      confirmLabel: t('vault.deletion.confirm'),
      isDestructive: true,
    },
    successMessage: t('vault.deletion.done'),
  });
  return (
    <Row wrap gap="sm">
      <Button
        variant="secondary"
        icon="create-outline"
        label={editLabel}
        style={styles.button}
        onPress={onEdit}
      />
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('common.delete')}
        style={styles.button}
        {...deleteAction}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
