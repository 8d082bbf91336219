import { useTranslation } from 'react-i18next';

import { useSignInKeysMutation, useSignOutKeysMutation } from '../../queries/keyHoldings';
import { Button } from '../common/Button';
import { useAction } from '../common/useAction';

/** Support passes the `crewId` of whoever takes the keys. */
export function KeySignOutButton({ tag, crewId, onSignedOut, ...buttonProps }) {
  const { t } = useTranslation();
  const { mutateAsync } = useSignOutKeysMutation();
  const action = useAction(() => mutateAsync({ tag, crewId }).then(onSignedOut), {
    successMessage: t('keys.signedOut', { tag }),
  });
  return <Button icon="exit" label={t('keys.signOut', { tag })} {...action} {...buttonProps} />;
}

export function KeySignInButton({ tag, ...buttonProps }) {
  const { t } = useTranslation();
  const { mutateAsync } = useSignInKeysMutation();
  const action = useAction(() => mutateAsync({ tag }), {
    confirmation: {
      title: t('keys.signInQuestion.title'),
      message: t('keys.signInQuestion.message'),
      confirmLabel: t('keys.signInQuestion.confirm'),
    },
    successMessage: t('keys.signedIn', { tag }),
  });
  return <Button icon="enter" label={t('keys.signIn', { tag })} {...action} {...buttonProps} />;
}
