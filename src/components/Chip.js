import { RADII, SIZES, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `role` is 'radio', 'checkbox' or 'button'. `detail` is a larger second line, as on a date. */
export function Chip({
  label,
  detail,
  icon,
  role = 'radio',
  isSelected,
  isFlexible,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={[
        styles.chip,
        detail && styles.tall,
        isFlexible && styles.flexible,
        isSelected && styles.selected,
        style,
      ]}
      {...touchableProps}
    >
      <Row justify="center">
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant={detail ? 'pill' : 'label'} color={color} style={styles.label}>
          {label}
        </Text>
      </Row>
      {detail && (
        <Text variant="title" color={color} align="center">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tall: { minWidth: 60, paddingHorizontal: SPACING.xs },
  flexible: { flexGrow: 1, paddingHorizontal: 2 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primaryText },
  label: { flexShrink: 1 },
}));
