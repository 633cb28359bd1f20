import Clipboard from '@react-native-clipboard/clipboard';
import { useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button, TextButton } from '../../../components/Button';
import { Note } from '../../../components/Note';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { RequestDialog } from '../../../connection/RequestDialog';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useAnnouncement } from '../../../hooks/accessibilityHooks';
import { useServices } from '../../../services/ServicesContext';

/** Shown inside the sheet, because a toast would cover its buttons. */
const BANNERS = {
  copied: { tone: 'success', icon: 'check', message: 'Link copied.' },
  replaced: { tone: 'success', icon: 'check', message: 'Link replaced. Subscribe again to use the new one.' },
  openFailed: {
    tone: 'warning',
    icon: 'calendar-alert',
    message:
      "No app on this phone can subscribe. Copy the link and add it on your calendar's website. In Google Calendar, that's Other calendars, then From URL.",
  },
};

/** Each action requests the link, because another phone or an unanswered request can have replaced it. */
export function CalendarSheet({ onClose }) {
  const { api, linkService } = useServices();
  const [isReplacing, setIsReplacing] = useState(false);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  const [confirmation, setConfirmation] = useState(null);
  useAnnouncement(confirmation?.message);
  const requestLink = () => api.createCalendarLink({ shouldRotateToken: false });
  const openMutation = useApiMutation(requestLink, {
    onSuccess: ({ url }) => linkService.openCalendarFeed(url).catch(() => setHasOpenFailed(true)),
  });
  const copyMutation = useApiMutation(requestLink, {
    onSuccess({ url }) {
      Clipboard.setString(url);
      setConfirmation(BANNERS.copied);
    },
  });

  function confirmReplacement() {
    setIsReplacing(false);
    setConfirmation(BANNERS.replaced);
  }

  if (isReplacing) {
    return (
      <RequestDialog
        icon="link-variant-off"
        title="Replace your link?"
        message="Calendars that use the old link will stop updating. You'll need to subscribe again."
        confirmLabel="Replace link"
        cancelLabel="Keep it"
        sendRequest={() => api.createCalendarLink({ shouldRotateToken: true })}
        onSuccess={confirmReplacement}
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
      {hasOpenFailed && <Banner role="alert" {...BANNERS.openFailed} />}
      {confirmation && <Banner {...confirmation} />}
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
