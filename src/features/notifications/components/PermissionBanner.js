import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { Banner } from '../../../components/Banner';
import { useErrorReporter, useServices } from '../../../services/ServicesContext';

/** Asks for notification permission once `shouldRequest` is true, and explains a denial. */
export function PermissionBanner({ shouldRequest }) {
  const { notificationService, logger } = useServices();
  const reportError = useErrorReporter();
  const { data: permissionStatus, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notificationService.getPermissionStatus(),
    // The user can change the permission in system settings.
    refetchOnWindowFocus: true,
  });

  useEffect(() => {
    if (shouldRequest && permissionStatus === 'undetermined') {
      notificationService
        .requestPermission()
        .then(() => refetch())
        .catch(error => logger.logError('Requesting notification permission failed', error));
    }
  }, [shouldRequest, permissionStatus, notificationService, logger, refetch]);

  return (
    permissionStatus === 'denied' && (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        message="Notifications are off, so this phone won't alert you to new sessions."
        action={{
          label: 'Settings',
          accessibilityLabel: 'Open notification settings',
          onPress: () =>
            notificationService
              .openSettings()
              .catch(error => reportError(error, "Couldn't open the phone's settings.")),
        }}
      />
    )
  );
}
