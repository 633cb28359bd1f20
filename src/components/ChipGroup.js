import { StyleSheet } from 'react-native';

import { useIsCompactLayout } from '../hooks/accessibilityHooks';
import { Chip } from './Chip';
import { Row } from './Row';

/** A single choice among `options` (`{ value, label }`) that fill the row. */
export function ChipGroup({ label, options, value, onChange }) {
  const isCompact = useIsCompactLayout();
  return (
    <Row role="radiogroup" aria-label={label} isWrapping>
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          isFlexible
          style={!isCompact && styles.evenChip}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Gives five chips the same width.
  evenChip: { minWidth: '17%' },
});
