import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFieldBoxStyle } from './useFieldBoxStyle';

export function SelectBox({ valueText, detailText, leading, hasError, ...viewProps }) {
  const boxStyle = useFieldBoxStyle({ hasError });
  return (
    <View style={boxStyle} {...viewProps}>
      {leading}
      <Row justify="space-between" isWrapping isFlexible style={styles.texts}>
        <Text variant="input" style={styles.value}>
          {valueText}
        </Text>
        {detailText && (
          <Text variant="caption" color="textMuted">
            {detailText}
          </Text>
        )}
      </Row>
      <Icon name="chevron-down" color="textMuted" />
    </View>
  );
}

/** Looks like a field, shows `valueText`, and opens a picker when pressed. */
export function SelectButton({ label, onPress, ...boxProps }) {
  return (
    <Touchable
      aria-label={`${label}: ${boxProps.valueText}`}
      accessibilityHint={boxProps.detailText}
      onPress={onPress}
    >
      <SelectBox {...boxProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { padding: SPACING.xxs },
  value: { flexShrink: 1 },
});
