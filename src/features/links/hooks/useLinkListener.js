import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../../services/ServicesContext';
import { linkReceived } from '../linksSlice';

/** Records links and notification taps, from a cold or warm start, for LinkRouter to open. */
export function useLinkListener() {
  const { linkService, logger } = useServices();
  const dispatch = useDispatch();

  useEffect(() => {
    function recordLink(url) {
      if (url) {
        dispatch(linkReceived(url));
      }
    }
    linkService
      .getInitialUrl()
      .then(recordLink, error => logger.logError('Reading the launch link failed', error));
    return linkService.onUrl(recordLink);
  }, [linkService, logger, dispatch]);
}
