import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddMethodButtons } from './AddMethodButtons';
import { AmountHero } from '../../../components/billing/AmountHero';
import { useInvoiceHeadline } from '../../../components/billing/InvoiceScreen';
import { describeFailure, TransactionCard } from '../../../components/billing/TransactionCard';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { OptionCard } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { EmptyState, QueryView } from '../../../components/common/States';
import { useAction } from '../../../components/common/useAction';
import { useFormatters } from '../../../context/LocaleContext';
import { useInvoiceQuery, useRetryPaymentMutation } from '../../../queries/invoices';
import { usePaymentMethodsQuery } from '../../../queries/paymentMethods';
import { PAYMENT_KIND_ICONS, PAYMENT_STATE_APPEARANCES } from '../../../styles/billingAppearances';
import { joinParts } from '../../../utils/formatters';

function PaymentConfirmation({ invoice }) {
  const [transaction] = invoice.transactions;
  return (
    <>
      <EmptyState
        icon={PAYMENT_STATE_APPEARANCES[invoice.paymentState].icon}
        {...useInvoiceHeadline(invoice, 'owner')}
      />
      {transaction && <TransactionCard transaction={transaction} isInsideInvoice />}
    </>
  );
}

function InvoiceSummary({ invoice }) {
  const { t } = useTranslation();
  const [attempt] = invoice.transactions;
  return (
    <>
      <AmountHero
        label={t('billing.toPay')}
        cents={invoice.payableCents}
        message={joinParts(invoice.propertyName, invoice.number)}
      />
      {invoice.status === 'failed' && attempt && (
        <Banner
          tone="error"
          icon="alert-circle"
          message={joinParts(attempt.methodLabel, describeFailure(t, attempt.failureCode))}
        />
      )}
    </>
  );
}

/** A method that the owner adds on this screen becomes the selected one. */
function useMethodSelection(methods) {
  const [selection, setSelection] = useState({ count: undefined, id: null });
  if (methods && methods.length !== selection.count) {
    const hasNewMethod = methods.length > selection.count;
    setSelection({ count: methods.length, id: hasNewMethod ? methods.at(-1).id : selection.id });
  }
  const selectedMethod =
    methods?.find(({ id }) => id === selection.id) ?? methods?.find(({ isDefault }) => isDefault);
  return [selectedMethod, (id) => setSelection({ ...selection, id })];
}

export function PayInvoiceScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const query = useInvoiceQuery(route.params.invoiceId);
  const methodsQuery = usePaymentMethodsQuery();
  const methods = methodsQuery.data?.filter(({ isDisabled }) => !isDisabled);
  const [selectedMethod, selectMethod] = useMethodSelection(methods);
  const retryPayment = useRetryPaymentMutation(route.params.invoiceId);
  const payAction = useAction(
    () => retryPayment.mutateAsync({ paymentMethodId: selectedMethod.id }),
    { hasHaptic: true },
  );
  const invoice = query.data;
  const isPayable = invoice?.allowedActions.includes('pay');
  const footer = isPayable ? (
    <Button
      icon="lock-closed"
      label={t('billing.pay.confirm', { amount: formatCents(invoice.payableCents) })}
      disabled={!selectedMethod}
      {...payAction}
    />
  ) : (
    invoice && <Button label={t('common.done')} onPress={navigation.goBack} />
  );

  function renderMethods() {
    if (methods.length === 0) {
      return <AppText color="textSecondary">{t('errors.no_payment_method')}</AppText>;
    }
    return methods.map((method) => (
      <OptionCard
        key={method.id}
        icon={PAYMENT_KIND_ICONS[method.kind]}
        title={method.label}
        subtitle={t(`billing.kinds.${method.kind}`)}
        isSelected={method === selectedMethod}
        onPress={() => selectMethod(method.id)}
      />
    ));
  }

  return (
    <Screen isDismissible title={t('billing.pay.title')} query={query} footer={footer}>
      {() =>
        isPayable ? (
          <>
            <InvoiceSummary invoice={invoice} />
            <Section title={t('billing.pay.with')}>
              <QueryView query={methodsQuery}>{renderMethods}</QueryView>
              <AddMethodButtons variant="secondary" />
            </Section>
          </>
        ) : (
          <PaymentConfirmation invoice={invoice} />
        )
      }
    </Screen>
  );
}
