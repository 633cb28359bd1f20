import { Banner } from './Banner';

/** Reports that one part of a screen failed to load. */
export function RetryBanner({ message, onRetry }) {
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
