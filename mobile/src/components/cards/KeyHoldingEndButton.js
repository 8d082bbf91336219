import { useTranslation } from 'react-i18next';

import { useChangeKeyHoldingMutation } from '../../queries/keyHoldings';
import { Button } from '../common/Button';
import { useAction } from '../common/useAction';

export function KeyHoldingEndButton({ holding }) {
  const { t } = useTranslation();
  const { mutateAsync } = useChangeKeyHoldingMutation(holding.id, 'end');
  const action = useAction(() => mutateAsync(), {
    confirmation: {
      title: t('keys.end.title'),
      message: t(holding.isInCustody ? 'keys.end.heldMessage' : 'keys.end.pendingMessage'),
      confirmLabel: t('keys.end.confirm'),
      isDestructive: true,
    },
    hasHaptic: true,
  });
  if (!holding.allowedActions.includes('end')) return null;
  return <Button variant="text" label={t('keys.end.action')} {...action} />;
}
