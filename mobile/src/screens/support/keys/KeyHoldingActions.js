import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { useAction } from '../../../components/common/useAction';
import { KeyCountCard } from '../../../components/forms/KeyCountCard';
import { useFormatters } from '../../../context/LocaleContext';
import { useChangeKeyHoldingMutation } from '../../../queries/keyHoldings';

export function ConfirmReceiptButton({ holding }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const { mutateAsync } = useChangeKeyHoldingMutation(holding.id, 'confirm-receipt');
  const [isOpen, setIsOpen] = useState(false);
  const [keys, setKeys] = useState(holding.keys);
  const action = useAction(() => mutateAsync({ keys }), { successMessage: t('keys.receipt.done') });
  const amount = formatCents(holding.feeCents);
  return (
    <>
      <Button icon="key" label={t('keys.receipt.action')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('keys.receipt.action')} onClose={() => setIsOpen(false)}>
        <AppText color="textSecondary">{t('keys.receipt.message')}</AppText>
        <KeyCountCard label={t('keys.receipt.count')} value={keys} onChange={setKeys} />
        <Button label={t('keys.receipt.confirm', { amount })} {...action} />
      </Sheet>
    </>
  );
}

export function ConfirmReturnButton({ holding, variant }) {
  const { t } = useTranslation();
  const { mutateAsync } = useChangeKeyHoldingMutation(holding.id, 'confirm-return');
  const action = useAction(() => mutateAsync(), {
    confirmation: {
      title: t('keys.return.title'),
      message: t('keys.return.message'),
      confirmLabel: t('keys.return.confirm'),
    },
    hasHaptic: true,
  });
  return <Button variant={variant} label={t('keys.return.action')} {...action} />;
}
