// The options of the chip groups that several of these screens share.
import { LANGUAGE_NAMES } from '../../../locales';
import { getEnumValues } from '../../../services/apiRules';
import { CATEGORY_APPEARANCES } from '../../../styles/appearances';

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value,
  label,
}));

export function buildCategoryOptions(t) {
  return getEnumValues('Category').map((value) => ({
    value,
    label: t(`common.categories.${value}`),
    icon: CATEGORY_APPEARANCES[value].icon,
  }));
}
