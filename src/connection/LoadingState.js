import { useSelector } from 'react-redux';

import { getErrorCodeMessage } from '../api/errorMessages';
import { isConnectionError } from '../api/errors';
import { EmptyState, ErrorState } from '../components/EmptyState';
import { Skeleton } from '../components/Skeleton';
import { selectIsOffline } from './connectionSlice';

/** The placeholder for data that is not cached: a skeleton, an error with Retry, or an offline notice. */
export function LoadingState({ subject, subscription: { error, retry }, shape = 'cards' }) {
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
  if (error) {
    const message = isConnectionError(error)
      ? 'Check your connection and try again.'
      : getErrorCodeMessage('server-error');
    return <ErrorState title={`Couldn't load ${subject}`} message={message} onRetry={retry} />;
  }
  return <Skeleton shape={shape} />;
}
