import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { selectIsAuthenticated } from '../../../connection/connectionSlice';
import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';

/** Keeps this phone registered for the signed-in user, and for nobody while signed out. */
export function usePushRegistration() {
  const { pushService } = useServices();
  const userId = useSelector(selectUserId);
  const isAuthenticated = useSelector(selectIsAuthenticated);

  // As a query, a failed attempt is repeated on reconnect and on return to the foreground.
  useQuery({
    queryKey: ['pushRegistration', userId],
    queryFn: () => (userId ? pushService.register() : pushService.unregister()).then(() => true),
    enabled: userId === null || isAuthenticated,
    refetchOnWindowFocus: true,
  });
}
