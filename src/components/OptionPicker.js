import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';

import { createStylesHook } from '../theme/ThemeProvider';
import { TEXT_STYLES } from '../theme/typography';

/**
 * The platform's Picker for `options` (`{ value, label }`): a wheel on iOS, a dialog on Android.
 * `value` is only the initial selection.
 */
export function OptionPicker({ label, options, value, onChange, style }) {
  const styles = useStyles();
  // Inside a Sheet, a new `value` arrives one render late, which would spin the wheel back.
  const [selectedValue, setSelectedValue] = useState(value);

  function selectOption(pickedValue, index) {
    setSelectedValue(options[index].value);
    onChange(options[index].value);
  }

  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={selectedValue}
      onValueChange={selectOption}
      itemStyle={styles.item}
      style={style}
    >
      {options.map(option => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}

const useStyles = createStylesHook(colors => ({
  item: { fontFamily: TEXT_STYLES.input.fontFamily, color: colors.text },
}));
