import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useEndSession } from '../../queries/auth';
import { useOperations } from '../../queries/operations';

/** A Button's props for signing out, which asks first while writes are unsent. */
export function useSignOutAction() {
  const { t } = useTranslation();
  const count = useOperations().length;
  const confirmation = {
    title: t('common.signOutUnsent.title'),
    message: t('common.signOutUnsent.message', { count }),
    confirmLabel: t('common.signOutUnsent.confirm'),
    isDestructive: true,
  };
  return useAction(useEndSession(), { confirmation: count > 0 ? confirmation : undefined });
}
