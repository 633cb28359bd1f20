import { useState } from 'react';

import { formatCount } from '@courtfolk/functions/domain';

import { Button } from '../../../../components/Button';
import { ChipGroup } from '../../../../components/ChipGroup';
import { Field } from '../../../../components/Field';
import { Row } from '../../../../components/Row';
import { Text } from '../../../../components/Text';

const OTHER_OPTION = { value: 'other', label: 'Other' };

/**
 * Shortcut chips for a count of `unit` or null, and "Other" to step from `min` to `max`.
 * It is NumberChoiceField for a sheet, which a keyboard would cover.
 */
export function StepperChoiceField({
  label,
  options,
  unit,
  min,
  max,
  value,
  description,
  errorMessage,
  onChange,
}) {
  const [isOtherChosen, setIsOtherChosen] = useState(() => !options.some(option => option.value === value));
  const isStepping = isOtherChosen && value !== null;

  function chooseOption(optionValue) {
    const isOther = optionValue === OTHER_OPTION.value;
    setIsOtherChosen(isOther);
    onChange(isOther ? (value ?? min) : optionValue);
  }

  return (
    <Field label={label} errorMessage={errorMessage}>
      <ChipGroup
        label={label}
        options={[...options, OTHER_OPTION]}
        value={isStepping ? OTHER_OPTION.value : value}
        onChange={chooseOption}
      />
      {isStepping && (
        <Row justify="space-between" isWrapping>
          <Button
            variant="muted"
            size="small"
            icon="minus"
            label="Fewer"
            aria-label={`Fewer ${unit}s`}
            isDisabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="bodyStrong" aria-live="polite">
            {formatCount(value, unit)}
          </Text>
          <Button
            variant="muted"
            size="small"
            icon="plus"
            label="More"
            aria-label={`More ${unit}s`}
            isDisabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </Row>
      )}
      {description && (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      )}
    </Field>
  );
}
