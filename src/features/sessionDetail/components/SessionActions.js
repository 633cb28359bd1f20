import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { canManageSession, isSessionEditable, isSessionUpcoming } from '@courtfolk/functions/domain';

import { IconButton } from '../../../components/IconButton';
import { MenuButton } from '../../../components/MenuButton';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useErrorReporter, useServices } from '../../../services/ServicesContext';
import { useGroup } from '../../groups/GroupContext';
import { selectMemberNames } from '../../members/membersSlice';
import { useReportAction } from '../../moderation/moderationActions';
import { formatAbsoluteStart } from '../../sessions/sessionFormats';
import { formatLineUp } from '../formatLineUp';
import { CancelSessionDialog } from './CancelSessionDialog';

/** The header buttons of an upcoming session. */
export function SessionActions({ session, currentTime }) {
  const { api, shareService, webBaseUrl } = useServices();
  const reportError = useErrorReporter();
  const navigation = useNavigation();
  const { group, membership } = useGroup();
  const memberNames = useSelector(state => selectMemberNames(state, group.id));
  const [isCancelling, setIsCancelling] = useState(false);
  const canManage = canManageSession(session, membership) && isSessionEditable(session, currentTime);
  const reportAction = useReportAction({
    targetType: 'session',
    targetId: session.id,
    title: formatAbsoluteStart(session),
    detail: session.venue.name,
  });

  const calendarExport = useApiMutation(api.exportSessionCalendar, {
    onSuccess: ({ fileName, base64Content }) =>
      shareService
        .shareFile({ fileName, base64Content, mimeType: 'text/calendar' })
        .catch(error => reportError(error, "Couldn't share the calendar file.")),
  });

  function shareLineUp() {
    shareService
      .shareText(formatLineUp({ session, group, memberNames, webBaseUrl, currentTime }))
      .catch(error => reportError(error, "Couldn't share the line-up.", shareLineUp));
  }

  if (!isSessionUpcoming(session, currentTime)) {
    return null;
  }

  const editAction = {
    label: 'Edit session',
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('EditSession', { groupId: group.id, sessionId: session.id }),
  };
  const actions = [
    memberNames && { label: 'Share the line-up', icon: 'share-variant-outline', onPress: shareLineUp },
    {
      label: 'Add to calendar',
      icon: 'calendar-plus-outline',
      onPress: () => calendarExport.submit({ sessionId: session.id }),
    },
    session.proposerId !== membership.userId && reportAction,
    canManage && editAction,
    canManage && {
      label: 'Cancel session',
      icon: 'calendar-remove-outline',
      isDestructive: true,
      onPress: () => setIsCancelling(true),
    },
  ];

  return (
    <>
      {canManage && <IconButton variant="onSport" {...editAction} />}
      <MenuButton
        label="Session options"
        title={formatAbsoluteStart(session)}
        subtitle={session.venue.name}
        actions={actions}
        isLoading={calendarExport.isPending}
      />
      {isCancelling && <CancelSessionDialog session={session} onClose={() => setIsCancelling(false)} />}
    </>
  );
}
