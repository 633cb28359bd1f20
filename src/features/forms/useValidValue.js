import { useWatch } from 'react-hook-form';

/** Returns the field `name` as `fieldSchema` casts it, or undefined while it is invalid. */
export function useValidValue(control, name, fieldSchema) {
  const input = useWatch({ control, name });
  return fieldSchema.isValidSync(input) ? fieldSchema.cast(input) : undefined;
}
