import { useController } from 'react-hook-form';

import {
  countCharacters,
  normalizeMultilineText,
  normalizeSingleLineText,
} from '@courtfolk/functions/domain';

import { useIsSettled } from '../utils/useIsSettled';
import { Field } from './Field';
import { TextInput } from './TextInput';

const ERROR_DELAY_MS = 1000;

/**
 * A labelled TextInput bound to the field `name` of a react-hook-form `control`. `characterLimit` shows a
 * counter but does not truncate, so that a long paste is not cut silently.
 */
export function TextField({ control, name, label, characterLimit, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });
  const isTypingPaused = useIsSettled(field.value, ERROR_DELAY_MS);
  const normalizeText = inputProps.multiline ? normalizeMultilineText : normalizeSingleLineText;
  const characterCount = countCharacters(normalizeText(field.value));
  // Incomplete input is not an error while the user is still typing it.
  const isErrorVisible =
    isTypingPaused ||
    fieldState.isTouched ||
    characterCount > characterLimit ||
    fieldState.error?.type === 'server';
  const errorMessage = isErrorVisible ? fieldState.error?.message : undefined;

  return (
    <Field
      label={label}
      hint={characterLimit && `${characterCount} / ${characterLimit}`}
      errorMessage={errorMessage}
    >
      <TextInput
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={Boolean(errorMessage)}
        {...inputProps}
      />
    </Field>
  );
}
