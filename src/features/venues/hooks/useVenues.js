import { useDispatch, useSelector } from 'react-redux';

import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { sortByText } from '../../../utils/text';
import { selectVenues, venuesReceived } from '../venuesSlice';

const MAX_PREFETCHED_VENUE_COUNT = 10;

function buildVenuesAction(groupId, venues) {
  return venuesReceived({ groupId, items: sortByText(venues, 'name') });
}

/** Listens to the group's `venues`, sorted by name. They are undefined until loaded. */
export function useVenues(groupId) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const venues = useSelector(state => selectVenues(state, groupId));
  const subscription = useSubscription(api.subscribeToVenues, { groupId }, latestVenues =>
    dispatch(buildVenuesAction(groupId, latestVenues)),
  );
  return { venues, subscription };
}

/** Keeps a short list of venues current in the cache. A longer one waits for useVenues. Null pauses it. */
export function useVenuesPrefetch(groupId) {
  const { api } = useServices();
  const dispatch = useDispatch();
  useSubscription(
    api.subscribeToVenues,
    groupId && { groupId, limitCount: MAX_PREFETCHED_VENUE_COUNT + 1 },
    venues => {
      if (venues.length <= MAX_PREFETCHED_VENUE_COUNT) {
        dispatch(buildVenuesAction(groupId, venues));
      }
    },
  );
}
