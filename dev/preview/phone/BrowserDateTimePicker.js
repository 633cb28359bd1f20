import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

import { Button } from '../../../src/components/Button';
import { Sheet } from '../../../src/components/Sheet';

const INPUT_FORMAT_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The DateTimePicker service, built on the browser's date and time inputs. */
export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}) {
  const inputFormat = INPUT_FORMAT_BY_MODE[mode];
  const [input, setInput] = useState({ text: format(value, inputFormat), isValid: true });
  // As on Android, the time mode ignores the limits.
  const formatLimit = date => (date && mode === 'date' ? format(date, inputFormat) : undefined);

  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        required
        type={mode}
        aria-label={title}
        min={formatLimit(minimumDate)}
        max={formatLimit(maximumDate)}
        defaultValue={input.text}
        onChange={({ target }) => setInput({ text: target.value, isValid: target.validity.valid })}
      />
      <Button
        label="Done"
        isDisabled={!input.isValid}
        onPress={() => onConfirm(parse(input.text, inputFormat, value))}
      />
    </Sheet>
  );
}
