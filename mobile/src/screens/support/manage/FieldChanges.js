import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { useFormatters } from '../../../context/LocaleContext';
import { LANGUAGE_NAMES } from '../../../locales';

function formatValue(t, formatters, field, value) {
  if (value === null || value === undefined || value.length === 0) return '–';
  if (Array.isArray(value))
    return value.map((item) => formatValue(t, formatters, field, item)).join(', ');
  if (typeof value === 'boolean') return t(value ? 'operator.yes' : 'operator.no');
  if (field.endsWith('Cents')) return formatters.formatCents(value);
  if (field.endsWith('Rate')) return `${value}%`;
  if (field.startsWith('categor')) return t(`common.categories.${value}`);
  if (field === 'usage') return t(`operator.usages.${value}`);
  if (field === 'languages') return LANGUAGE_NAMES[value] ?? value;
  if (field === 'serviceAreaRadiusKm') return `${value} km`;
  return String(value);
}

/** Splits a change of the translations into one change per language. */
function splitChange(change) {
  if (change.field !== 'labels') return [change];
  return Object.entries(LANGUAGE_NAMES)
    .map(([code, name]) => ({
      field: name,
      before: change.before[code],
      after: change.after[code],
    }))
    .filter(({ before, after }) => before !== after);
}

/** One line for each `{field, before, after}`. */
export function FieldChanges({ changes }) {
  const { t } = useTranslation();
  const formatters = useFormatters();

  function describeChange({ field, before, after }) {
    if (field === 'photoKey') return t(after ? 'operator.photoChanged' : 'operator.photoRemoved');
    const label = t(`operator.fields.${field}`, { defaultValue: field });
    const values = before === null ? [after] : [before, after];
    return `${label}: ${values.map((value) => formatValue(t, formatters, field, value)).join(' → ')}`;
  }

  return changes.flatMap(splitChange).map((change) => (
    <AppText key={change.field} variant="caption" color="textPrimary">
      {describeChange(change)}
    </AppText>
  ));
}
