import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Button } from './Button';
import { Heading } from './Heading';
import { IconTile } from './IconTile';
import { Stack } from './Stack';

/** Shows `art` or an `icon`, a title, one sentence, and an optional `action` (Button props). */
export function EmptyState({ art, icon, tone, title, message, action }) {
  return (
    <Stack gap="md" style={styles.container}>
      {art ?? <IconTile icon={icon} tone={tone} size={72} />}
      <Heading variant="title" align="center" title={title} subtitle={message} style={styles.heading} />
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </Stack>
  );
}

export function ErrorState({ title, message, onRetry }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}

export function NoResultsState({ onClear }) {
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No matches"
      message="Check the spelling or try fewer letters."
      action={{ label: 'Show all', onPress: onClear }}
    />
  );
}

export function UnavailableState({ message }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="link-variant-off"
      tone="neutral"
      title="No longer available"
      message={message}
      action={{ label: 'Back to Groups', onPress: () => navigation.popTo('Home', { screen: 'Groups' }) }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxl,
  },
  heading: { width: '100%', maxWidth: 300 },
  action: { paddingHorizontal: SPACING.xl },
});
