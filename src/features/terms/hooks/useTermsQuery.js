import { useQuery } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { termsReceived } from '../termsSlice';

/** Fetches the current terms into the store on launch, sign-in, reconnect and return to the foreground. */
export function useTermsQuery() {
  const { api } = useServices();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  return useQuery({
    queryKey: ['terms', userId],
    async queryFn() {
      const terms = await api.fetchCurrentTerms();
      dispatch(termsReceived(terms));
      return terms.version;
    },
    refetchOnMount: false,
    refetchOnWindowFocus: true,
  });
}
