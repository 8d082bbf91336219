import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={() => onClose(false)}>
      <AppText color="textSecondary">{message}</AppText>
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        onPress={() => onClose(true)}
      />
      <Button
        variant="text"
        label={cancelLabel ?? t('common.notNow')}
        onPress={() => onClose(false)}
      />
    </Sheet>
  );
}
