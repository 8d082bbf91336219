import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getInputRules } from '../../services/apiRules';

/**
 * react-hook-form with the rules of the API's input schema `schemaName`.
 *
 * `submitForm()` validates and calls `onSubmit(values)`. If that rejects, the server's field errors
 * appear beside their fields, and any other error in `submitError`. `fieldAliases` maps an API
 * field to the form field that shows its errors.
 */
export function useApiForm({ schemaName, defaultValues, onSubmit, fieldAliases = {} }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues, mode: 'onTouched' });
  const { isSubmitting, isDirty, errors } = form.formState;

  function showServerError(error) {
    const fieldErrors = Object.entries(error.fields ?? {})
      .map(([name, code]) => [fieldAliases[name] ?? name, code])
      .filter(([name]) => form.getValues(name) !== undefined);
    fieldErrors.forEach(([name, code], index) => {
      const message = t([`errors.${code}`, 'common.validation.invalid']);
      form.setError(name, { message }, { shouldFocus: index === 0 });
    });
    if (fieldErrors.length === 0) form.setError('root', { type: error.code ?? 'unknown' });
  }

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      showServerError(error);
    }
  }

  return {
    ...form,
    inputRules: getInputRules(schemaName) ?? {},
    isSubmitting,
    isDirty,
    submitError: errors.root ? { code: errors.root.type } : null,
    submitForm: () => isSubmitting || form.handleSubmit(submitValues)(),
  };
}
