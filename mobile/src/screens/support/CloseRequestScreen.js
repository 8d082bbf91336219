import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { OptionCard } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { TextField } from '../../components/forms/Fields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useSaveForm } from '../../components/forms/useSaveForm';
import { useFormatters } from '../../context/LocaleContext';
import { useRequestQuery } from '../../queries/requests';
import { useCloseRequestMutation } from '../../queries/staffQueue';

export function CloseRequestScreen({ route }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const query = useRequestQuery(route.params.requestId);
  const { mutateAsync } = useCloseRequestMutation(route.params.requestId);
  const form = useSaveForm({
    schemaName: 'RequestClosureInput',
    defaultValues: { reason: '', issueInvoice: false },
    onSubmit: mutateAsync,
  });
  const issueInvoice = useWatch({ control: form.control, name: 'issueInvoice' });
  const amount = query.data && formatCents(query.data.quote.totalCents);
  const getOutcomeKey = (isInvoiced) => `support.close.${isInvoiced ? 'invoiced' : 'free'}`;
  return (
    <Screen
      isDismissible
      title={t('support.close.title')}
      query={query}
      footer={
        amount && (
          <SubmitButton
            form={form}
            label={t(`${getOutcomeKey(issueInvoice)}.submit`, { amount })}
          />
        )
      }
    >
      {() => (
        <>
          <AppText color="textSecondary">{t('support.close.message')}</AppText>
          {[false, true].map((isInvoiced) => (
            <OptionCard
              key={String(isInvoiced)}
              icon={isInvoiced ? 'receipt' : 'close-circle'}
              title={t(`${getOutcomeKey(isInvoiced)}.title`)}
              subtitle={t(`${getOutcomeKey(isInvoiced)}.message`, { amount })}
              isSelected={issueInvoice === isInvoiced}
              onPress={() => form.setValue('issueInvoice', isInvoiced)}
            />
          ))}
          <TextField
            form={form}
            name="reason"
            label={t('support.close.reason')}
            hint={t('support.close.reasonHint')}
            multiline
          />
        </>
      )}
    </Screen>
  );
}
