import { StyleSheet } from 'react-native';

import { Button } from './Button';

/** A Button without a fill, for secondary actions beside text. */
export function TextButton({ isDestructive = false, style, ...buttonProps }) {
  return (
    <Button
      variant={isDestructive ? 'destructiveText' : 'text'}
      size="small"
      style={[styles.button, style]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 0 },
});
