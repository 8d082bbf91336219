import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../context/OverlayContext';

/** Asks before the user leaves a form with changes. Leaving during its submission goes through. */
export function useDiscardGuard({ isDirty, isSubmitting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useOverlays();
  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    const isConfirmed = await askConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
