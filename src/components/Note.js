import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A caption with a small leading icon. */
export function Note({ icon, message, color = 'textMuted', ...rowProps }) {
  return (
    <Row {...rowProps}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1 },
});
