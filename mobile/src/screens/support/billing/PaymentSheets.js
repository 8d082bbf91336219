import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Sheet } from '../../../components/common/Sheet';
import { ChipField, DateField } from '../../../components/forms/Fields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useApiForm } from '../../../components/forms/useApiForm';
import { useFormatters } from '../../../context/LocaleContext';
import { useRecordReturnMutation, useRecordTransferMutation } from '../../../queries/invoices';
import { getBusinessDate } from '../../../utils/dates';

const RETURN_CODES = [
  'AM04',
  'MD06',
  'MS02',
  'MS03',
  'AC01',
  'AC04',
  'AC06',
  'AG01',
  'MD01',
  'MD07',
];

export function TransferSheet({ invoice, onClose }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const recordTransfer = useRecordTransferMutation(invoice.id);
  const today = getBusinessDate();
  const form = useApiForm({
    schemaName: 'BankTransferInput',
    defaultValues: { bookedOn: today },
    onSubmit: (values) => recordTransfer.mutateAsync(values).then(onClose),
  });
  const key = invoice.payableCents < 0 ? 'billing.recordRefund' : 'billing.recordTransfer';
  const values = { amount: formatCents(Math.abs(invoice.payableCents)), name: invoice.buyerName };
  return (
    <Sheet title={t(`${key}.title`)} onClose={onClose}>
      <AppText color="textSecondary">{t(`${key}.message`, values)}</AppText>
      <DateField form={form} name="bookedOn" label={t('billing.bookedOn')} maximumDate={today} />
      <SubmitButton form={form} label={t(`${key}.confirm`, values)} />
    </Sheet>
  );
}

export function ReturnSheet({ invoice, onClose }) {
  const { t } = useTranslation();
  const recordReturn = useRecordReturnMutation(invoice.id);
  const form = useApiForm({
    schemaName: 'PaymentReturnInput',
    defaultValues: { reasonCode: '' },
    onSubmit: (values) => recordReturn.mutateAsync(values).then(onClose),
  });
  return (
    <Sheet title={t('billing.recordReturn.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('billing.recordReturn.message')}</AppText>
      <ChipField
        form={form}
        name="reasonCode"
        label={t('billing.recordReturn.reason')}
        options={RETURN_CODES.map((value) => ({
          value,
          label: `${value} · ${t(`billing.failures.${value}`)}`,
        }))}
      />
      <SubmitButton form={form} variant="destructive" label={t('billing.recordReturn.confirm')} />
    </Sheet>
  );
}
