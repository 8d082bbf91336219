import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns the function that translates an error's `code` for the user. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return useCallback(({ code }) => t([`errors.${code}`, 'errors.unknown']), [t]);
}
