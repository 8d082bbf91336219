import { ErrorBanner } from '../common/Banner';
import { Button } from '../common/Button';

/** The form's button, under the error that belongs to no field. */
export function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      <ErrorBanner error={form.submitError} />
      <Button isLoading={form.isSubmitting} onPress={form.submitForm} {...buttonProps} />
    </>
  );
}
