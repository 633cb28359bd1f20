import { Stack } from './Stack';
import { Text } from './Text';

/** A title with an optional muted sentence below it. */
export function Heading({ title, subtitle, variant = 'display', align, ...stackProps }) {
  return (
    <Stack gap={variant === 'display' ? 'xs' : 'xxs'} {...stackProps}>
      <Text role="heading" variant={variant} align={align}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text color="textMuted" align={align}>
          {subtitle}
        </Text>
      )}
    </Stack>
  );
}
