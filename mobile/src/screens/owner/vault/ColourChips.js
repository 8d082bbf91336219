import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/common/Chips';
import { LOG_COLOUR_APPEARANCES } from '../../../styles/logEntryAppearances';

export function buildColourOptions(t) {
  return Object.entries(LOG_COLOUR_APPEARANCES).map(([value, { icon, tone }]) => ({
    value,
    icon,
    iconColor: `${tone}Foreground`,
    label: t(`vault.colours.${value}`),
  }));
}

export function ColourChips(props) {
  const { t } = useTranslation();
  return <ChipGroup options={buildColourOptions(t)} {...props} />;
}
