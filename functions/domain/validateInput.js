import { ValidationError } from 'yup';

import { MAX_INPUT_ARRAY_LENGTH, MAX_INPUT_TEXT_LENGTH } from './limits.js';

const DEFAULT_ERROR_CODE = 'invalid-request';

function isBoundedPrimitive(value) {
  return typeof value === 'string' ? value.length <= MAX_INPUT_TEXT_LENGTH : Object(value) !== value;
}

function isBoundedValue(value) {
  return Array.isArray(value)
    ? value.length <= MAX_INPUT_ARRAY_LENGTH && value.every(isBoundedPrimitive)
    : isBoundedPrimitive(value);
}

function buildFieldError(schema, field, message) {
  return { field, errorCode: schema.fields[field]?.meta()?.errorCode ?? DEFAULT_ERROR_CODE, message };
}

/** Runs before yup, whose cast is slow on a large value and throws on a key such as "constructor". */
function findShapeErrors(schema, input) {
  const declaredFields = Object.keys(schema.fields);
  if (typeof input !== 'object' || Object.keys(input).some(field => !declaredFields.includes(field))) {
    const message = `input must be an object with no fields other than [${declaredFields.join(', ')}]`;
    return [buildFieldError(schema, '', message)];
  }
  const bounds = `a primitive of at most ${MAX_INPUT_TEXT_LENGTH} characters, or an array of at most ${MAX_INPUT_ARRAY_LENGTH}`;
  return declaredFields
    .filter(field => !isBoundedValue(input[field]))
    .map(field => buildFieldError(schema, field, `${field} must be ${bounds}`));
}

/**
 * Validates and normalizes `input` with an object `schema`, and rejects fields that it does not declare.
 * Returns `{ values, errors }`. `errors` is an array of `{ field, errorCode, message }`; `values` is null
 * unless that array is empty.
 */
export function validateInput(schema, input) {
  const shapeErrors = findShapeErrors(schema, input ?? {});
  if (shapeErrors.length > 0) {
    return { values: null, errors: shapeErrors };
  }

  try {
    return { values: schema.validateSync(input ?? {}, { abortEarly: false }), errors: [] };
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const errors = error.inner.map(({ path, message }) => buildFieldError(schema, path, message));
    return { values: null, errors };
  }
}
