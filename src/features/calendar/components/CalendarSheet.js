import Clipboard from '@react-native-clipboard/clipboard';
import { useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button, TextButton } from '../../../components/Button';
import { Note } from '../../../components/Note';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { showToast } from '../../../components/toasts';
import { RequestDialog } from '../../../connection/RequestDialog';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useServices } from '../../../services/ServicesContext';

/** Each action requests the link, because another phone or an unanswered request can have replaced it. */
export function CalendarSheet({ onClose }) {
  const { api, linkService } = useServices();
  const [isReplacing, setIsReplacing] = useState(false);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  const requestLink = () => api.createCalendarLink({ shouldRotateToken: false });
  const openMutation = useApiMutation(requestLink, {
    onSuccess: ({ url }) => linkService.openCalendarFeed(url).catch(() => setHasOpenFailed(true)),
  });
  const copyMutation = useApiMutation(requestLink, {
    onSuccess({ url }) {
      Clipboard.setString(url);
      showToast('Link copied.');
    },
  });

  if (isReplacing) {
    return (
      <RequestDialog
        icon="link-variant-off"
        title="Replace your link?"
        message="Calendars that use the old link will stop updating. You'll need to subscribe again."
        confirmLabel="Replace link"
        cancelLabel="Keep it"
        sendRequest={() => api.createCalendarLink({ shouldRotateToken: true })}
        successMessage="Link replaced. Subscribe again to use the new one."
        onClose={() => setIsReplacing(false)}
      />
    );
  }

  return (
    <Sheet
      title="Your games in your calendar"
      subtitle="Sessions where you're In or Maybe, from all your groups. Changes show when your calendar next refreshes."
      onClose={onClose}
    >
      <Note icon="lock-outline" message="Anyone with your link can see when and where you play." />
      {hasOpenFailed && (
        <Banner
          role="alert"
          tone="warning"
          icon="calendar-alert"
          message="No app on this phone can subscribe. Copy the link and add it on your calendar's website. In Google Calendar, that's Other calendars, then From URL."
        />
      )}
      <Stack gap="xs">
        <Button
          label="Subscribe on this phone"
          icon="calendar-sync-outline"
          isLoading={openMutation.isPending}
          onPress={() => openMutation.submit()}
        />
        <Button
          label="Copy link"
          icon="content-copy"
          variant="secondary"
          isLoading={copyMutation.isPending}
          onPress={() => copyMutation.submit()}
        />
        <TextButton label="Replace link" isDestructive onPress={() => setIsReplacing(true)} />
      </Stack>
    </Sheet>
  );
}
