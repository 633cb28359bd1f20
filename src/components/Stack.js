import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';

/** A column. `gap` is a key of SPACING; `isFlexible` takes the parent's remaining space. */
export function Stack({ gap, isFlexible, style, ...viewProps }) {
  return <View style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
