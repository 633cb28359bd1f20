import { View } from 'react-native';

import { ErrorState } from '../components/ErrorState';
import { createStylesHook } from '../theme/createStylesHook';

export function CrashScreen({ resetErrorBoundary }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ErrorState
        title="Something went wrong"
        message="Your groups and answers are safe. Retry to load them again."
        onRetry={resetErrorBoundary}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
