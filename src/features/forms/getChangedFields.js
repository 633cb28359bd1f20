/** Returns the `values` that differ from those that `form` opened with, so an edit keeps others' changes. */
export function getChangedFields(form, values) {
  const { defaultValues } = form.formState;
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => value !== defaultValues[field]),
  );
}
