import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { useAction } from '../../../components/common/useAction';
import { useOverlays } from '../../../context/OverlayContext';
import { useBillingOverviewQuery } from '../../../queries/invoices';
import { useAddCardMutation } from '../../../queries/paymentMethods';

/** Offers each kind of method that the operator accepts. */
export function AddMethodButtons({ variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const overview = useBillingOverviewQuery().data;
  const addCard = useAddCardMutation();
  const addCardAction = useAction(async () => {
    const method = await addCard.mutateAsync();
    showToast(t(method ? 'billing.methods.cardAdded' : 'billing.methods.cardNotAdded'));
  });
  if (!overview) return null;
  const { acceptsCards, mandateTerms } = overview;
  return (
    <>
      {acceptsCards && (
        <Button
          variant={variant}
          icon="card"
          label={t('billing.methods.addCard')}
          {...addCardAction}
        />
      )}
      {mandateTerms && (
        <Button
          variant={acceptsCards ? 'secondary' : variant}
          icon="business"
          label={t('billing.methods.addMandate')}
          onPress={() => navigation.navigate('MandateForm')}
        />
      )}
      {!acceptsCards && !mandateTerms && <Banner message={t('billing.methods.unavailable')} />}
    </>
  );
}
