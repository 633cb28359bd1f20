import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { validateInput } from '@courtfolk/functions/domain';

import { getErrorCodeMessage } from '../api/errorMessages';
import { removeRetryToasts } from '../components/toasts';

/**
 * A react-hook-form validated on each change by a domain `schema`. `findExtraErrors(values)` can return more
 * `{ field, errorCode, details }` for rules that need context, such as the current time.
 */
export function useValidatedForm(schema, defaultValues, findExtraErrors = () => []) {
  function resolveForm(input) {
    const { values, errors: schemaErrors } = validateInput(schema, input);
    const errors = values ? findExtraErrors(values) : schemaErrors;
    const errorEntries = errors.map(({ field, errorCode, details }) => [
      field,
      { type: errorCode, message: getErrorCodeMessage(errorCode, details) },
    ]);
    return { values: errors.length === 0 ? values : {}, errors: Object.fromEntries(errorEntries) };
  }

  const form = useForm({ defaultValues, resolver: resolveForm, mode: 'onChange' });

  // After an edit, the previous submit's Retry and rejection no longer apply.
  useEffect(() => {
    function handleFormEvent({ type, errors }) {
      if (type === 'change') {
        removeRetryToasts();
        Object.keys(errors)
          .filter(field => errors[field].type === 'server')
          .forEach(field => form.clearErrors(field));
      }
    }
    return form.subscribe({ formState: { values: true }, callback: handleFormEvent });
  }, [form]);

  return form;
}

/** Returns `errorHandlers` for useApiMutation that show each error code beside its field of `form`. */
export function createFieldErrorHandlers(form, fieldsByErrorCode) {
  return Object.fromEntries(
    Object.entries(fieldsByErrorCode).map(([errorCode, field]) => [
      errorCode,
      message => form.setError(field, { type: 'server', message }),
    ]),
  );
}
