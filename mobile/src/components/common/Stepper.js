import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';
import { useTheme } from '../../context/ThemeContext';
import { RADII } from '../../styles/tokens';

/** `label` names what is counted, for screen readers. */
export function Stepper({ label, value, min = 0, max = Infinity, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row gap="none" style={{ borderRadius: RADII.photo, backgroundColor: colors.brandTint }}>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="row" color="brandForeground" aria-live="polite">
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
