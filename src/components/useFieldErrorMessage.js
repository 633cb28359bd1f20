import { useIsSettled } from '../utils/useIsSettled';

const ERROR_DELAY_MS = 800;

/** Returns the error of a `useController` result. Incomplete input is not an error while it is being typed. */
export function useFieldErrorMessage({ field, fieldState: { error, isTouched } }) {
  const isTypingPaused = useIsSettled(field.value, ERROR_DELAY_MS);
  return isTypingPaused || isTouched || error?.type === 'server' ? error?.message : undefined;
}
