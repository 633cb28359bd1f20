import { ValidationError } from 'yup';

const DEFAULT_ERROR_CODE = 'invalid-request';

/**
 * Validates and normalizes `input` with an object `schema`, and rejects fields that it does not declare.
 * Returns `{ values, errors }`. `errors` is an array of `{ field, errorCode, message }`; `values` is null
 * unless that array is empty.
 */
export function validateInput(schema, input) {
  // Checked before yup runs, because its cast throws a TypeError on a key such as "constructor".
  const declaredFields = Object.keys(schema.fields);
  const unknownField = Object.keys(input ?? {}).find(field => !declaredFields.includes(field));
  if (unknownField !== undefined) {
    const message = `input must be an object with no fields other than [${declaredFields.join(', ')}]`;
    return { values: null, errors: [{ field: '', errorCode: DEFAULT_ERROR_CODE, message }] };
  }

  try {
    return { values: schema.validateSync(input ?? {}, { abortEarly: false }), errors: [] };
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const errors = error.inner.map(({ path, message }) => ({
      field: path,
      errorCode: schema.fields[path]?.meta()?.errorCode ?? DEFAULT_ERROR_CODE,
      message,
    }));
    return { values: null, errors };
  }
}
