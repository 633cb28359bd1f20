import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../../services/ServicesContext';
import { linkReceived } from '../linksSlice';

/** Records links and notification taps, from a cold or warm start, for usePendingLink to open. */
export function useLinkListener() {
  const { linkService } = useServices();
  const dispatch = useDispatch();

  useEffect(() => {
    function recordLink(url) {
      if (url) {
        dispatch(linkReceived(url));
      }
    }
    linkService.getInitialUrl().then(recordLink);
    return linkService.onUrl(recordLink);
  }, [linkService, dispatch]);
}
