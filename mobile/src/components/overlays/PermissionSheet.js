import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../context/DependenciesContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { BlossomBadge } from '../illustrations/BlossomBadge';

export function PermissionSheet({ permission, onClose }) {
  const { t } = useTranslation();
  const { system } = useDependencies();
  function openSettings() {
    system.openSettings();
    onClose();
  }
  return (
    <Sheet title={t(`common.permissions.${permission}.title`)} onClose={() => onClose()}>
      <BlossomBadge icon={permission} />
      <AppText color="textSecondary" align="center">
        {t(`common.permissions.${permission}.reason`)}
      </AppText>
      <Button icon="settings" label={t('common.permissions.openSettings')} onPress={openSettings} />
    </Sheet>
  );
}
