import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Stack } from './Stack';

function Backdrop(backdropProps) {
  return <BottomSheetBackdrop {...backdropProps} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

function Background({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

/** A bottom sheet as tall as its content. Mount it to open it, and unmount it in `onClose`. */
export function Sheet({ title, subtitle, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        // A drag on the content must turn a picker wheel instead of moving the sheet.
        enableContentPanningGesture={false}
        topInset={insets.top}
        onClose={onClose}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <BottomSheetScrollView alwaysBounceVertical={false}>
          <Stack gap="md" style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
            <Row style={styles.header}>
              <Heading variant="title" title={title} subtitle={subtitle} isFlexible style={styles.heading} />
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
            {children}
          </Stack>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = createStylesHook(colors => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: SPACING.sm },
  handleBar: { width: 40, height: 4, borderRadius: RADII.round, backgroundColor: colors.border },
  header: { alignItems: 'flex-start' },
  heading: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  content: { paddingHorizontal: SPACING.lg },
}));
