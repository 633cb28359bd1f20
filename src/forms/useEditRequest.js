import pick from 'lodash/pick';

import { pickChangedFields } from '@courtfolk/functions/domain';

import { useUnansweredAttempts } from './useUnansweredAttempts';

/**
 * Returns an edit form's `sendRequest`, which passes `updateDocument` only the fields that the user changed.
 * A field of an unanswered attempt counts as changed even after it is restored: that attempt can have succeeded.
 */
export function useEditRequest(form, updateDocument) {
  const { unansweredAttempts, runAttempt } = useUnansweredAttempts();

  function listChangedFieldNames() {
    // Compares the input before normalization, which can alter a stored value that the user did not touch.
    const editedFields = pickChangedFields(form.formState.defaultValues, form.getValues());
    return Object.keys(Object.assign({}, ...unansweredAttempts, editedFields));
  }

  function sendRequest(values) {
    const fields = pick(values, listChangedFieldNames());
    return runAttempt(fields, () => updateDocument(fields));
  }

  return { sendRequest, listChangedFieldNames, hasUnansweredAttempt: unansweredAttempts.length > 0 };
}
