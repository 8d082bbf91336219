/** Returns the message for the first of the API's `rules` that `value` breaks, or undefined. */
export function findRuleViolation(t, value, rules = {}) {
  const content = typeof value === 'string' ? value.trim() : value;
  if (content === '' || content === null || content === undefined) {
    return rules.required ? t('common.validation.required') : undefined;
  }
  if (content.length < rules.minLength)
    return t('common.validation.minLength', { min: rules.minLength });
  if (content.length > rules.maxLength)
    return t('common.validation.maxLength', { max: rules.maxLength });
  if (content.length < rules.minItems) return t('common.validation.chooseOne');
  if (content < rules.minimum) return t('common.validation.minimum', { min: rules.minimum });
  if (content > rules.maximum) return t('common.validation.maximum', { max: rules.maximum });
  return undefined;
}
