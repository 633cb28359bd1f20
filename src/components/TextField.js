import { useController } from 'react-hook-form';

import {
  countCharacters,
  normalizeMultilineText,
  normalizeSingleLineText,
} from '@courtfolk/functions/domain';

import { Field, useFieldErrorMessage } from './Field';
import { TextInput } from './TextInput';

/**
 * A labelled TextInput bound to the field `name` of a react-hook-form `control`. `characterLimit` shows a
 * counter but does not truncate, so that a long paste is not cut silently.
 */
export function TextField({ control, name, label, characterLimit, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });
  const delayedErrorMessage = useFieldErrorMessage({ field, fieldState });
  const normalizeText = inputProps.multiline ? normalizeMultilineText : normalizeSingleLineText;
  const characterCount = countCharacters(normalizeText(field.value));
  const errorMessage = characterCount > characterLimit ? fieldState.error?.message : delayedErrorMessage;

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
