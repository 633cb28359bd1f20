import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useAnnouncement } from '../utils/useAnnouncement';
import { Note } from './Note';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

/** Wraps a control with its `label`, a `hint` or an `action` (a TextButton) beside it, and its `errorMessage` below. */
export function Field({ label, hint, action, errorMessage, children }) {
  useAnnouncement(errorMessage);
  return (
    <Stack gap="xs" style={action && styles.withAction}>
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
      {errorMessage && <Note role="alert" icon="alert-circle-outline" color="error" message={errorMessage} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Offsets the action's touch target, which makes the label row taller.
  withAction: { gap: 0, marginTop: -SPACING.sm },
});
