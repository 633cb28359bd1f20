import { canManageSession, formatCount, isRsvpReminderAllowed } from '@courtfolk/functions/domain';

import { TextButton } from '../../../components/Button';
import { Note } from '../../../components/Note';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useServices } from '../../../services/ServicesContext';
import { formatTimeAgo } from '../../../utils/dateFormats';
import { useGroup } from '../../groups/GroupContext';

export function RemindButton({ session, nonRespondentIds, currentTime }) {
  const { api } = useServices();
  const { membership } = useGroup();
  const reminder = useApiMutation(api.sendRsvpReminder, {
    getSuccessMessage: ({ recipientCount }) =>
      `Reminded ${formatCount(recipientCount, 'member')}. You can do it again in 12 hours.`,
  });

  const hasRecipients = nonRespondentIds.some(userId => userId !== membership.userId);
  if (!hasRecipients || !canManageSession(session, membership)) {
    return null;
  }
  if (!isRsvpReminderAllowed(session, currentTime)) {
    return (
      <Note
        gap="xxs"
        icon="check"
        message={`Reminded ${formatTimeAgo(session.lastRsvpReminderAt, currentTime)}`}
      />
    );
  }
  return (
    <TextButton
      label="Remind"
      aria-label="Remind them"
      icon="bell-ring-outline"
      isLoading={reminder.isPending}
      onPress={() => reminder.submit({ sessionId: session.id })}
    />
  );
}
