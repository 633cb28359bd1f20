/** Returns the entries of `values` that differ from `initialValues`. Values must be primitives. */
export function getChangedFields(initialValues, values) {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => value !== initialValues[field]),
  );
}
