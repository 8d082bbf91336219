import { useTranslation } from 'react-i18next';

import { AmountRow } from '../../../components/cards/QuoteCard';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Divider } from '../../../components/common/Layout';
import { Screen } from '../../../components/common/Screen';
import { Headline } from '../../../components/common/Section';
import { TextField } from '../../../components/forms/Fields';
import { AmountField } from '../../../components/forms/NumberFields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useFormatters } from '../../../context/LocaleContext';
import { useOverlays } from '../../../context/OverlayContext';
import { useInvoiceQuery, useIssueCreditNoteMutation } from '../../../queries/invoices';
import { parseCents } from '../../../utils/amounts';
import { formatCentsInput } from '../../../utils/numbers';

function getEffect({ status, transactions }) {
  if (status !== 'paid') return 'deduction';
  return transactions[0]?.kind === 'card' ? 'cardRefund' : 'transferRefund';
}

function CreditNoteFields({ form, invoice, amountCents }) {
  const { t, i18n } = useTranslation();
  const { formatCents } = useFormatters();
  const { creditableCents } = invoice;

  function validateAmount(text) {
    const cents = parseCents(text);
    if (!cents) return t('billing.credit.invalidAmount');
    return cents > creditableCents ? t('errors.credit_too_large') : undefined;
  }

  function fillWholeAmount() {
    const text = formatCentsInput(creditableCents, i18n.language);
    form.setValue('amountCents', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <Headline
        title={t('billing.credit.headline', { number: invoice.number })}
        message={t(`billing.credit.effects.${getEffect(invoice)}`)}
      />
      <AmountField
        form={form}
        name="amountCents"
        label={t('billing.credit.amount')}
        validate={validateAmount}
        nextName="reason"
      />
      <Button
        isCompact
        variant="tinted"
        label={t('billing.credit.wholeAmount', { amount: formatCents(creditableCents) })}
        onPress={fillWholeAmount}
      />
      <TextField
        multiline
        form={form}
        name="reason"
        label={t('billing.credit.reason')}
        hint={t('billing.credit.reasonHint')}
      />
      <Card>
        <AmountRow label={t('billing.invoice')} cents={creditableCents} />
        <AmountRow label={t('billing.creditNote')} cents={0 - amountCents} />
        <Divider />
        <AmountRow
          isTotal
          label={t('billing.credit.remaining')}
          cents={creditableCents - amountCents}
        />
      </Card>
    </>
  );
}

export function CreditNoteFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const { askConfirmation } = useOverlays();
  const query = useInvoiceQuery(route.params.invoiceId);
  const issueCreditNote = useIssueCreditNoteMutation(route.params.invoiceId);
  const form = useApiForm({
    schemaName: 'CreditNoteInput',
    defaultValues: { amountCents: '', reason: '' },
    async onSubmit(values) {
      const cents = parseCents(values.amountCents);
      const isConfirmed = await askConfirmation({
        title: t('billing.credit.submit', { amount: formatCents(cents) }),
        message: t('billing.credit.warning'),
        confirmLabel: t('billing.credit.confirm'),
      });
      if (!isConfirmed) return;
      const creditNote = await issueCreditNote.mutateAsync({ ...values, amountCents: cents });
      navigation.replace('InvoiceDetail', { invoiceId: creditNote.id });
    },
  });
  useDiscardGuard(form);
  const amountCents = parseCents(form.watch('amountCents')) ?? 0;
  const submitLabel = t('billing.credit.submit', { amount: formatCents(amountCents) });
  return (
    <Screen
      isDismissible
      title={t('billing.creditNote')}
      query={query}
      footer={query.data && <SubmitButton form={form} label={submitLabel} />}
    >
      {(invoice) => <CreditNoteFields form={form} invoice={invoice} amountCents={amountCents} />}
    </Screen>
  );
}
