import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { Note } from '../../../components/Note';
import { RetryBanner } from '../../../components/RetryBanner';
import { selectIsOffline } from '../../connection/connectionSlice';

/** Loads the next page of the past sessions `query`, or says why it cannot. */
export function PastSessionsFooter({ query }) {
  const isOffline = useSelector(selectIsOffline);
  if (query.isSuccess && !query.hasNextPage) {
    return null;
  }
  if (isOffline) {
    return <Note justify="center" icon="cloud-off-outline" message="Earlier sessions need a connection." />;
  }
  if (query.isError && !query.isFetching) {
    const retryFetch = () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
    return <RetryBanner message="Couldn't load past sessions." onRetry={retryFetch} />;
  }
  return (
    <Button
      label="Show earlier sessions"
      variant="secondary"
      isLoading={query.isFetching}
      onPress={() => query.fetchNextPage()}
    />
  );
}
