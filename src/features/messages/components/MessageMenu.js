import truncate from 'lodash/truncate';
import { useState } from 'react';

import { canDeleteMessage, normalizeSingleLineText } from '@courtfolk/functions/domain';

import { ActionSheet } from '../../../components/ActionSheet';
import { RequestDialog } from '../../../connection/RequestDialog';
import { useServices } from '../../../services/ServicesContext';
import { useGroup } from '../../groups/GroupContext';
import { FORMER_MEMBER_NAME } from '../../members/membersSlice';
import { useBlockAction, useReportAction } from '../../moderation/moderationActions';

const EXCERPT_LENGTH = 120;

/** The actions on `message`: a sheet, and then the confirmation of a deletion. */
export function MessageMenu({ message, authorName = FORMER_MEMBER_NAME, onClose }) {
  const { api } = useServices();
  const { membership } = useGroup();
  const [isDeleting, setIsDeleting] = useState(false);
  const isOwn = message.authorId === membership.userId;
  const reportAction = useReportAction({
    targetType: 'message',
    targetId: message.id,
    title: authorName,
    detail: message.text,
  });
  const blockAction = useBlockAction({ userId: message.authorId, name: authorName, onSuccess: onClose });

  if (isDeleting) {
    return (
      <RequestDialog
        icon="trash-can-outline"
        title="Delete this message?"
        message={
          message.isAnnouncement
            ? "It goes for everyone, but emails already sent can't be taken back."
            : "It goes for everyone. You can't undo this."
        }
        confirmLabel="Delete"
        cancelLabel="Keep it"
        sendRequest={() => api.deleteMessage({ messageId: message.id })}
        successMessage="Message deleted."
        onClose={onClose}
      />
    );
  }

  const actions = [
    !isOwn && reportAction,
    !isOwn && blockAction,
    canDeleteMessage(message, membership) && {
      label: 'Delete message',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setIsDeleting(true),
    },
  ];
  return (
    <ActionSheet
      title={isOwn ? 'Your message' : authorName}
      subtitle={truncate(normalizeSingleLineText(message.text), { length: EXCERPT_LENGTH, omission: '…' })}
      actions={actions}
      onClose={onClose}
    />
  );
}
