import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../theme/metrics';
import { Row } from './Row';
import { Text } from './Text';

export function SectionHeader({ title, count, action }) {
  return (
    <Row justify="space-between" isWrapping style={styles.header}>
      <Text role="heading" variant="heading">
        {count === undefined ? title : `${title} · ${count.toLocaleString()}`}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget, marginTop: SPACING.xs, alignContent: 'center' },
});
