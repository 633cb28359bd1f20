import { useDispatch, useSelector } from 'react-redux';

import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { sortByText } from '../../../utils/text';
import { selectVenues, venuesReceived } from '../venuesSlice';

/** Listens to the group's `venues`, sorted by name. They are undefined until loaded. */
export function useVenues(groupId) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const venues = useSelector(state => selectVenues(state, groupId));
  const subscription = useSubscription(api.subscribeToVenues, { groupId }, latestVenues =>
    dispatch(venuesReceived({ groupId, items: sortByText(latestVenues, 'name') })),
  );
  return { venues, subscription };
}
