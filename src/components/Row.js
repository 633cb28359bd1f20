import { StyleSheet } from 'react-native';

import { Stack } from './Stack';

/** A horizontal Stack with vertically centred children. */
export function Row({ gap = 'xs', justify = 'flex-start', isWrapping, style, ...stackProps }) {
  return (
    <Stack
      gap={gap}
      style={[styles.row, { justifyContent: justify }, isWrapping && styles.wrapping, style]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
