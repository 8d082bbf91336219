// Fields of a `useApiForm` form. `rules` overrides the schema's, and `validate(value)` adds a check
// that returns a message or undefined.
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateInput } from './DateInput';
import { Field, Input } from './Input';
import { findRuleViolation } from './validation';
import { ChipGroup } from '../common/Chips';

function useField({ form, name, rules, validate }) {
  const { t } = useTranslation();
  const inputRules = { ...form.inputRules[name], ...rules };
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { validate: (value) => findRuleViolation(t, value, inputRules) ?? validate?.(value) },
  });
  return { ...field, errorMessage: fieldState.error?.message };
}

/** The return key moves to the field named `nextName`, or with `submitsForm` submits. */
export function TextField({ form, name, rules, validate, nextName, submitsForm, ...inputProps }) {
  const { ref, value, onChange, onBlur, errorMessage } = useField({ form, name, rules, validate });
  return (
    <Input
      ref={ref}
      value={value ?? ''}
      errorMessage={errorMessage}
      onChangeText={onChange}
      onBlur={onBlur}
      {...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      })}
      {...(submitsForm && { returnKeyType: 'go', onSubmitEditing: form.submitForm })}
      {...inputProps}
    />
  );
}

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('common.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      validate={(value) =>
        /^\S+@\S+\.\S+$/.test(value.trim()) ? undefined : t('common.validation.email')
      }
      {...props}
    />
  );
}

export function ChipField({ label, hint, options, ...fieldProps }) {
  const { ref, value, onChange, errorMessage } = useField(fieldProps);
  return (
    <Field ref={ref} label={label} hint={hint} errorMessage={errorMessage}>
      <ChipGroup options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function DateField({ form, name, rules, validate, ...inputProps }) {
  const { ref, value, onChange, errorMessage } = useField({ form, name, rules, validate });
  return (
    <DateInput
      ref={ref}
      value={value}
      errorMessage={errorMessage}
      onChange={onChange}
      {...inputProps}
    />
  );
}
