import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';
import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import {
  addLocalDays,
  DAYS_PER_WEEK,
  formatCount,
  getLocalDate,
  SPORT_COLORS,
} from '@courtfolk/functions/domain';

import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADII, SIZES, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { formatDayOfMonth, formatLocalDateTime } from '../../../utils/dateFormats';
import { convertToPhoneDateTime } from '../../../utils/phoneTime';
import { selectGroup } from '../../groups/groupsSlice';

const MAX_DOT_COUNT = 3;
const MAX_FONT_SCALE = 1.3;

function SportDot({ groupId }) {
  const styles = useStyles();
  const group = useSelector(state => selectGroup(state, groupId));
  return group && <View style={[styles.dot, { backgroundColor: SPORT_COLORS[group.sport].court }]} />;
}

function DayButton({ localDateTime, sessions, width, isSelected, onPress }) {
  const styles = useStyles();
  const isEmpty = sessions.length === 0;
  const groupIds = uniq(sessions.map(session => session.groupId)).slice(0, MAX_DOT_COUNT);
  const numberColor = isEmpty ? 'textMuted' : 'text';
  return (
    <Touchable
      aria-label={`${formatLocalDateTime(localDateTime, 'date')}, ${formatCount(sessions.length, 'session')}`}
      aria-selected={isSelected}
      disabled={isEmpty}
      onPress={onPress}
      style={[styles.day, { width }, isSelected && styles.selectedDay]}
    >
      <Text
        variant="pill"
        color={isSelected ? 'background' : 'textMuted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={1}
      >
        {formatLocalDateTime(localDateTime, 'weekday')}
      </Text>
      <Text
        variant="heading"
        color={isSelected ? 'background' : numberColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDayOfMonth(localDateTime)}
      </Text>
      <Row gap="xxs" style={styles.dots}>
        {groupIds.map(groupId => (
          <SportDot key={groupId} groupId={groupId} />
        ))}
      </Row>
    </Touchable>
  );
}

/** `dayCount` days from today, a week at a time, with a dot for each group that plays on one of `days`. */
export function DayStrip({ days, dayCount, selectedDate, currentTime, onSelect }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const weekWidth = useWindowDimensions().width - 2 * SPACING.md;
  const dayWidth = Math.max(weekWidth / DAYS_PER_WEEK, SIZES.touchTarget);
  const daysByDate = keyBy(days, 'localDate');
  const currentDateTime = convertToPhoneDateTime(currentTime);
  const dateTimes = Array.from({ length: dayCount }, (value, index) => addLocalDays(currentDateTime, index));
  const selectedIndex = Math.max(dateTimes.map(getLocalDate).indexOf(selectedDate), 0);
  const weekOffset = (selectedIndex - (selectedIndex % DAYS_PER_WEEK)) * dayWidth;

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: weekOffset, animated: !isMotionReduced });
  }, [weekOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={dayWidth}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {dateTimes.map(localDateTime => {
        const localDate = getLocalDate(localDateTime);
        return (
          <DayButton
            key={localDate}
            localDateTime={localDateTime}
            sessions={daysByDate[localDate]?.sessions ?? []}
            width={dayWidth}
            isSelected={localDate === selectedDate}
            onPress={() => onSelect(localDate)}
          />
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: SPACING.md },
  content: { paddingVertical: SPACING.xs },
  day: { alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADII.control },
  selectedDay: { backgroundColor: colors.text },
  dots: { height: 8 },
  dot: { width: 6, height: 6, borderRadius: RADII.round },
}));
