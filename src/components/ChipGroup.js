import { Chip } from './Chip';
import { Row } from './Row';

/** A single choice among `options` (`{ value, label }`) that fill the row. */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <Row role="radiogroup" aria-label={label} isWrapping>
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          isFlexible
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
