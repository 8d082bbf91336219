import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { useAction } from '../../../components/common/useAction';
import { useFormatters } from '../../../context/LocaleContext';
import { useAcceptQuoteMutation, useDeclineQuoteMutation } from '../../../queries/quotes';
import { useRequestNewQuoteMutation } from '../../../queries/requests';

export function QuoteActions({ quote }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const navigation = useNavigation();
  const acceptQuote = useAcceptQuoteMutation();
  const declineQuote = useDeclineQuoteMutation();

  function openBillingDetailsIfRequired(error) {
    if (error.code === 'billing_details_required') navigation.navigate('BillingDetails');
  }

  const acceptance = useAction(
    () => acceptQuote.mutateAsync(quote.id, { onError: openBillingDetailsIfRequired }),
    { hasHaptic: true },
  );
  const refusal = useAction(() => declineQuote.mutateAsync(quote.id), {
    confirmation: {
      title: t('requests.decline.title'),
      message: t('requests.decline.message'),
      confirmLabel: t('requests.decline.confirm'),
      isDestructive: true,
    },
  });
  return (
    <>
      <Button
        label={t('requests.accept', { amount: formatCents(quote.totalCents) })}
        {...acceptance}
      />
      <AppText variant="caption" align="center" maxFontSizeMultiplier={1.3}>
        {t('requests.acceptTerms')}
      </AppText>
      <Button variant="text" label={t('requests.decline.action')} {...refusal} />
    </>
  );
}

export function NewQuoteAction({ requestId }) {
  const { t } = useTranslation();
  const renewal = useAction(useRequestNewQuoteMutation(requestId).mutateAsync, { hasHaptic: true });
  return <Button icon="refresh" label={t('requests.requestNewQuote')} {...renewal} />;
}
