import { memo } from 'react';
import { Text as NativeText } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { TEXT_STYLES } from '../theme/typography';

// Text that starts large scales less, as in the platforms' own type ramps.
const MAX_FONT_SCALE_BY_VARIANT = { display: 1.3, title: 1.5 };
const DEFAULT_MAX_FONT_SCALE = 2;

function UnmemoizedText({ variant = 'body', color = 'text', align = 'left', style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

/** `variant` is a key of TEXT_STYLES and `color` is a theme colour name. */
export const Text = memo(UnmemoizedText);
