import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { OptionPicker } from './OptionPicker';
import { SelectBox, SelectButton } from './SelectButton';
import { Sheet } from './Sheet';

function WheelSelect({ valueText, leading, ...pickerProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectButton
        label={pickerProps.label}
        valueText={valueText}
        leading={leading}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={pickerProps.label} onClose={() => setIsOpen(false)}>
          <OptionPicker {...pickerProps} />
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

/** Android's closed Picker supports no custom font or icon, so it is a transparent overlay on a SelectBox. */
function DialogSelect({ valueText, leading, ...pickerProps }) {
  return (
    <View>
      <SelectBox aria-hidden valueText={valueText} leading={leading} />
      <OptionPicker
        key={pickerProps.value}
        {...pickerProps}
        style={[StyleSheet.absoluteFill, styles.transparentPicker]}
      />
    </View>
  );
}

/** A form control that shows the selected option and opens the platform's Picker. */
export function PickerSelect(props) {
  const Select = Platform.OS === 'ios' ? WheelSelect : DialogSelect;
  const selectedOption = props.options.find(option => option.value === props.value);
  return <Select valueText={selectedOption.label} {...props} />;
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  transparentPicker: { width: '100%', height: '100%', opacity: 0.001 },
});
