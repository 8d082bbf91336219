import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddMethodButtons } from './AddMethodButtons';
import { DetailList } from '../../../components/billing/DetailList';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { CardRow } from '../../../components/common/ListRow';
import { ListScreen } from '../../../components/common/ListScreen';
import { Sheet } from '../../../components/common/Sheet';
import { EmptyState } from '../../../components/common/States';
import { useAction } from '../../../components/common/useAction';
import { useFormatters } from '../../../context/LocaleContext';
import {
  usePaymentMethodsQuery,
  useRemoveMethodMutation,
  useSetDefaultMethodMutation,
} from '../../../queries/paymentMethods';
import { PAYMENT_KIND_ICONS } from '../../../styles/billingAppearances';

function getMethodRole({ isDisabled, isDefault }) {
  if (isDisabled) return 'disabled';
  return isDefault ? 'default' : 'spare';
}

function MethodSheet({ method, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const setDefault = useSetDefaultMethodMutation();
  const removeMethod = useRemoveMethodMutation();
  const role = getMethodRole(method);
  const defaultAction = useAction(() => setDefault.mutateAsync(method.id).then(onClose), {
    hasHaptic: true,
  });
  const removeAction = useAction(() => removeMethod.mutateAsync(method.id).then(onClose), {
    confirmation: {
      title: t('billing.methods.removeTitle', { label: method.label }),
      message: [
        t(`billing.methods.removeMessages.${method.kind}`),
        method.isDefault ? t('billing.methods.removeMessages.default') : '',
      ].join(' '),
      confirmLabel: t('billing.methods.removeConfirm'),
      isDestructive: true,
    },
  });
  return (
    <Sheet title={method.label} onClose={onClose}>
      <AppText color="textSecondary">{t(`billing.methods.descriptions.${role}`)}</AppText>
      {method.kind === 'sepa' && (
        <DetailList
          details={[
            [t('billing.mandate.holderName'), method.holderName],
            [t('billing.mandate.reference'), method.mandateReference],
            [t('billing.mandate.signedOn'), formatDate(method.signedAt, 'medium')],
          ]}
        />
      )}
      {role === 'spare' && <Button label={t('billing.methods.makeDefault')} {...defaultAction} />}
      <Button variant="destructive" icon="trash" label={t('common.remove')} {...removeAction} />
    </Sheet>
  );
}

const ROLE_BADGES = {
  default: { icon: 'checkmark-circle', tone: 'success' },
  disabled: { icon: 'alert-circle', tone: 'error' },
};

function MethodCard({ method, onPress }) {
  const { t } = useTranslation();
  const role = getMethodRole(method);
  const badge = ROLE_BADGES[role];
  return (
    <CardRow
      icon={PAYMENT_KIND_ICONS[method.kind]}
      title={method.label}
      subtitle={t(`billing.kinds.${method.kind}`)}
      badge={badge && <Badge {...badge} label={t(`billing.methods.${role}`)} />}
      onPress={onPress}
    />
  );
}

export function PaymentMethodListScreen(screenProps) {
  const { t } = useTranslation();
  const query = usePaymentMethodsQuery();
  const [openMethod, setOpenMethod] = useState(null);
  return (
    <>
      <ListScreen
        query={query}
        renderItem={(method) => (
          <MethodCard method={method} onPress={() => setOpenMethod(method)} />
        )}
        emptyState={
          <EmptyState
            icon="card"
            title={t('billing.noMethods.title')}
            message={t('billing.noMethods.message')}
          />
        }
        footer={<AddMethodButtons variant="primary" />}
        {...screenProps}
      />
      {openMethod && <MethodSheet method={openMethod} onClose={() => setOpenMethod(null)} />}
    </>
  );
}
