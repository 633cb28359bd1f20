import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Screen } from './Screen';
import { ScreenBody } from './ScreenBody';

/** A required step: no header and no way back. */
export function OnboardingScreen({ footer, children }) {
  return (
    <Screen>
      <ScreenBody footer={footer} contentStyle={styles.content}>
        {children}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xl },
});
