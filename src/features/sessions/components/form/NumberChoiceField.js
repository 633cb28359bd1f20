import { useState } from 'react';
import { useController } from 'react-hook-form';

import { ChipGroup } from '../../../../components/ChipGroup';
import { Field, useFieldErrorMessage } from '../../../../components/Field';
import { Text } from '../../../../components/Text';
import { TextInput } from '../../../../components/TextInput';

const OTHER_OPTION = { value: 'other', label: 'Other' };

/** Shortcut chips for a number, and "Other" to type any value in `unit`. */
export function NumberChoiceField({ control, name, label, hint, options, unit }) {
  const controller = useController({ control, name });
  const { field, fieldState } = controller;
  const delayedErrorMessage = useFieldErrorMessage(controller);
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  // Typed text is a string, so it never equals a shortcut and the input stays open.
  const isTyping = isOtherChosen || !options.some(option => option.value === field.value);
  const errorMessage = isTyping ? delayedErrorMessage : fieldState.error?.message;

  function chooseOption(value) {
    const isOther = value === OTHER_OPTION.value;
    setIsOtherChosen(isOther);
    if (!isOther) {
      field.onChange(value);
    }
  }

  return (
    <Field label={label} hint={!fieldState.invalid && hint} errorMessage={errorMessage}>
      <ChipGroup
        label={label}
        options={[...options, OTHER_OPTION]}
        value={isTyping ? OTHER_OPTION.value : field.value}
        onChange={chooseOption}
      />
      {isTyping && (
        <TextInput
          aria-label={`Number of ${unit}`}
          value={String(field.value ?? '')}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          hasError={Boolean(errorMessage)}
          autoFocus={isOtherChosen}
          selectTextOnFocus
          inputMode="numeric"
          enterKeyHint="done"
          trailing={<Text color="textMuted">{unit}</Text>}
        />
      )}
    </Field>
  );
}
