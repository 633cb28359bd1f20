import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/**
 * The Android DateTimePicker service. It uses the imperative API, because the library's component resets
 * the open dialog to `value` whenever a re-render changes the identity of a callback.
 */
export function DateTimeDialog({ mode, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const handleValueChange = useEffectEvent((_event, date) => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getDateOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDateOptions(),
      mode,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
