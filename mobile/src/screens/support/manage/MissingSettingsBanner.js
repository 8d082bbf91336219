import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';

/** Names the empty fields of the Settings screen. The call-out fee has a screen of its own. */
export function MissingSettingsBanner({ settings, onPress }) {
  const { t } = useTranslation();
  const labels = settings.missingFields
    .filter((name) => name !== 'calloutCents')
    .map((name) => t(`operator.fields.${name}`));
  if (labels.length === 0) return null;
  const message = t('operator.settings.missing', { fields: labels.join(', ') });
  return <Banner tone="warning" icon="alert-circle" message={message} onPress={onPress} />;
}
