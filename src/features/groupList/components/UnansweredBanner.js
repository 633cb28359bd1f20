import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADII, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { selectUnansweredCount } from '../../schedule/scheduleSelectors';

/** Says how many sessions need an answer, and opens Schedule. */
export function UnansweredBanner({ currentTime }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const unansweredCount = useSelector(state => selectUnansweredCount(state, currentTime));
  if (unansweredCount === 0) {
    return null;
  }
  return (
    <Touchable
      accessibilityHint="Opens your schedule"
      onPress={() => navigation.navigate('Schedule')}
      style={styles.banner}
    >
      <Icon name="calendar-question-outline" color="primaryText" />
      <Text variant="label" color="primaryText" style={styles.message}>
        {unansweredCount === 1
          ? '1 session needs your answer'
          : `${unansweredCount} sessions need your answer`}
      </Text>
      <Icon name="chevron-right" color="primaryText" />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.primaryTint,
  },
  message: { flex: 1 },
}));
