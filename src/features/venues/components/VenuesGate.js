import { PlaceholderScreen } from '../../../components/Screen';
import { LoadingState } from '../../../connection/LoadingState';
import { useGroup } from '../../groups/GroupContext';
import { useVenues } from '../hooks/useVenues';

/** Calls `children(venues)` once the group's venues have loaded, so that a form can default to one. */
export function VenuesGate({ children }) {
  const { venues, subscription } = useVenues(useGroup().group.id);
  if (venues) {
    return children(venues);
  }
  return (
    <PlaceholderScreen>
      <LoadingState subject="venues" shape="rows" subscription={subscription} />
    </PlaceholderScreen>
  );
}
