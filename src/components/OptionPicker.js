import { Picker } from '@react-native-picker/picker';

import { createStylesHook } from '../theme/createStylesHook';
import { TEXT_STYLES } from '../theme/typography';

/** The platform's Picker for `options` (`{ value, label }`): a wheel on iOS, a dialog on Android. */
export function OptionPicker({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(pickedValue, index) => onChange(options[index].value)}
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
