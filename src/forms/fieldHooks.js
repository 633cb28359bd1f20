import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';

/** `useController` for a field that another screen can fill by returning a route param of the same `name`. */
export function useRouteResultField(control, name) {
  const controller = useController({ control, name });
  const { onChange } = controller.field;
  const returnedValue = useRoute().params[name];

  useEffect(() => {
    if (returnedValue) {
      onChange(returnedValue);
    }
  }, [returnedValue, onChange]);

  return controller;
}

/** Returns the field `name` as `fieldSchema` casts it, or undefined while it is invalid. */
export function useValidValue(control, name, fieldSchema) {
  const input = useWatch({ control, name });
  return fieldSchema.isValidSync(input) ? fieldSchema.cast(input) : undefined;
}
