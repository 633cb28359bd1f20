import { ValidationError } from 'yup';

const DEFAULT_ERROR_CODE = 'invalid-request';

/** yup's cast throws a TypeError on a key such as "constructor" and on a value such as `{ toString: 1 }`. */
function findShapeError(schema, input) {
  const declaredFields = Object.keys(schema.fields);
  if (Object.keys(input).some(field => !declaredFields.includes(field))) {
    return `input must be an object with no fields other than [${declaredFields.join(', ')}]`;
  }
  const values = Object.values(input).flat(Infinity);
  if (values.some(value => value && typeof value.toString !== 'function')) {
    return 'input must not contain an object that overrides toString';
  }
  return null;
}

/**
 * Validates and normalizes `input` with an object `schema`, and rejects fields that it does not declare.
 * Returns `{ values, errors }`. `errors` is an array of `{ field, errorCode, message }`; `values` is null
 * unless that array is empty.
 */
export function validateInput(schema, input) {
  const shapeError = findShapeError(schema, input ?? {});
  if (shapeError !== null) {
    return { values: null, errors: [{ field: '', errorCode: DEFAULT_ERROR_CODE, message: shapeError }] };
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
