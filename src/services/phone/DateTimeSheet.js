import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useTheme } from '../../theme/ThemeProvider';

const DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' };

/** The iOS DateTimePicker service. */
export function DateTimeSheet({ mode, title, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet title={title} onClose={onDismiss}>
      <NativeDateTimePicker
        testID="dateTimePicker"
        mode={mode}
        display={DISPLAY_BY_MODE[mode]}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        accentColor={colors.primaryText}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(selectedDate)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
