import { useTranslation } from 'react-i18next';

import { getInputRules } from '../../services/apiRules';
import { CardRow } from '../common/ListRow';
import { Stepper } from '../common/Stepper';

export function KeyCountCard({ label, value, onChange }) {
  const { t } = useTranslation();
  const { minimum, maximum } = getInputRules('KeyHoldingInput').keys;
  return (
    <CardRow
      title={label}
      subtitle={t('keys.countHint')}
      badge={
        <Stepper label={label} value={value} min={minimum} max={maximum} onChange={onChange} />
      }
    />
  );
}
