import { useSelector } from 'react-redux';

import { EmptyState, ErrorState } from '../components/EmptyState';
import { Skeleton } from '../components/Skeleton';
import { selectIsOffline } from './connectionSlice';

/** Stands in for data that is not cached: a skeleton, an error with Retry, or an offline notice. */
export function LoadingState({ subject, subscription, shape = 'cards' }) {
  const isOffline = useSelector(selectIsOffline);
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title="No connection"
        message={`We'll load ${subject} when you're back online.`}
      />
    );
  }
  if (subscription.hasError) {
    return <ErrorState title={`Couldn't load ${subject}`} onRetry={subscription.retry} />;
  }
  return <Skeleton shape={shape} />;
}
