import { useState } from 'react';
import { TextInput as NativeTextInput, View } from 'react-native';

import { SIZES, SPACING } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/ThemeProvider';
import { TEXT_STYLES } from '../theme/typography';
import { Icon } from './Icon';
import { useFieldBoxStyle } from './useFieldBoxStyle';

export function TextInput({ icon, trailing, hasError, onFocus, onBlur, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, hasError });

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={boxStyle}>
      {icon && <Icon name={icon} color="textMuted" />}
      <NativeTextInput
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, !inputProps.value && styles.empty, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.compactControl,
    paddingHorizontal: SPACING.xxs,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  empty: { fontFamily: TEXT_STYLES.body.fontFamily },
  multiline: { minHeight: 84, paddingVertical: SPACING.sm, textAlignVertical: 'top' },
}));
