import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { Banner } from '../../../components/Banner';
import { useServices } from '../../../services/ServicesContext';

/** Asks for notification permission once `shouldRequest` is true, and explains a denial. */
export function PermissionBanner({ shouldRequest }) {
  const { notificationService } = useServices();
  const { data: permissionStatus, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notificationService.getPermissionStatus(),
    // The user can change the permission in system settings.
    refetchOnWindowFocus: true,
  });

  useEffect(() => {
    if (shouldRequest && permissionStatus === 'undetermined') {
      notificationService.requestPermission().then(() => refetch());
    }
  }, [shouldRequest, permissionStatus, notificationService, refetch]);

  return (
    permissionStatus === 'denied' && (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        message="Notifications are off, so you won't be told about new sessions."
        action={{
          label: 'Settings',
          accessibilityLabel: 'Open notification settings',
          onPress: () => notificationService.openSettings(),
        }}
      />
    )
  );
}
