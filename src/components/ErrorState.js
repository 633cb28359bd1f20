import { EmptyState } from './EmptyState';

export function ErrorState({ title, message = 'Check your connection and try again.', onRetry }) {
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
