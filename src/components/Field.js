import { useAnnouncement } from '../utils/useAnnouncement';
import { Note } from './Note';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

/** Wraps a control with its `label`, a `hint` beside the label, and its `errorMessage` below. */
export function Field({ label, hint, errorMessage, children }) {
  useAnnouncement(errorMessage);
  return (
    <Stack gap="xs">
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
        </Row>
      )}
      {children}
      {errorMessage && <Note role="alert" icon="alert-circle-outline" color="error" message={errorMessage} />}
    </Stack>
  );
}
