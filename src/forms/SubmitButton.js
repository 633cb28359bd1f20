import { useFormState } from 'react-hook-form';

import { Button } from '../components/Button';

/** Passes the normalized values of `form` to `mutation`. Disabled until the form is valid. */
export function SubmitButton({ form, mutation, canSubmit = true, ...buttonProps }) {
  const { isValid } = useFormState({ control: form.control });
  return (
    <Button
      isDisabled={!isValid || !canSubmit}
      isLoading={mutation.isPending}
      onPress={form.handleSubmit(mutation.submit)}
      {...buttonProps}
    />
  );
}
