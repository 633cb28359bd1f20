import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../hooks/accessibilityHooks';
import { useDebouncedValue } from '../hooks/timeHooks';
import { SPACING } from '../theme/metrics';
import { Note } from './Note';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useReveal } from './useReveal';

const ERROR_DELAY_MS = 800;

/** Returns the error of a `useController` result. Incomplete input is not an error while it is being typed. */
export function useFieldErrorMessage({ field, fieldState: { error, isTouched } }) {
  const isTypingPaused = useDebouncedValue(field.value, ERROR_DELAY_MS) === field.value;
  return isTypingPaused || isTouched || error?.type === 'server' ? error?.message : undefined;
}

/** Wraps a control with its `label`, a `hint` or an `action` (a TextButton) beside it, and its `errorMessage` below. */
export function Field({ label, hint, action, errorMessage, children }) {
  const { ref, revealView } = useReveal();
  useAnnouncement(errorMessage);
  return (
    <Stack ref={ref} gap="xs" style={action && styles.withAction}>
      {label && (
        <Row justify="space-between" isWrapping>
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          {hint && (
            <Text variant="label" color={errorMessage ? 'error' : 'textMuted'}>
              {hint}
            </Text>
          )}
          {action}
        </Row>
      )}
      {children}
      {errorMessage && (
        <Note
          role="alert"
          icon="alert-circle-outline"
          color="error"
          message={errorMessage}
          onLayout={revealView}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Offsets the action's touch target, which makes the label row taller.
  withAction: { gap: 0, marginTop: -SPACING.sm },
});
