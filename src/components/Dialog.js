import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, RADII, SIZES, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { forceLeftToRight } from '../utils/text';
import { Card } from './Card';
import { Heading } from './Heading';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Row } from './Row';

/** A centred dialog. Mount it to open it, and unmount it in `onClose`. */
export function Dialog({ icon, tone = 'error', title, message, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top + SPACING.md, paddingBottom: insets.bottom + SPACING.md };
  return (
    <Overlay label={title} onClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <KeyboardAwareScrollView
          bottomOffset={SIZES.control + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, insetStyle]}
        >
          <Card style={styles.card}>
            <Row justify="center">
              <IconTile icon={icon} tone={tone} size={56} />
            </Row>
            <Heading
              variant="title"
              align="center"
              gap="xs"
              title={title}
              subtitle={forceLeftToRight(message)}
              style={styles.heading}
            />
            {children}
          </Card>
        </KeyboardAwareScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStylesHook(colors => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xl },
  card: { padding: SPACING.xl, borderRadius: RADII.sportCard },
  heading: { marginBottom: SPACING.xxs },
}));
