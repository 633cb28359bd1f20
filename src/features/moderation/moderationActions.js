// Each hook returns actions in the format of ActionSheet. Call it outside the sheet, which has no screen context.
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { MAX_BLOCKED_USERS } from '@courtfolk/functions/domain';

import { showErrorToast } from '../../components/toasts';
import { useApiMutation } from '../../connection/useApiMutation';
import { useServices } from '../../services/ServicesContext';
import { selectUserId } from '../auth/authSlice';
import { useGroup } from '../groups/GroupContext';
import { selectBlockedUserIds, userBlockSaved } from '../profile/profileSlice';
import { REPORT_TARGETS } from './reportTargets';

/** `target` is `{ targetType, targetId }`, with a `title` and an optional `detail` that describe it. */
export function useReportAction(target) {
  const navigation = useNavigation();
  const { group } = useGroup();
  return {
    label: REPORT_TARGETS[target.targetType].label,
    icon: 'flag-outline',
    onPress: () => navigation.navigate('Report', { groupId: group.id, ...target }),
  };
}

/** Blocks `userId`, or unblocks them if they are blocked. */
export function useBlockAction({ userId: targetUserId, name, onSuccess }) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const blockedUserIds = useSelector(selectBlockedUserIds);
  const isBlocked = blockedUserIds.includes(targetUserId);

  async function saveBlock(request) {
    await api.setUserBlocked(request);
    dispatch(userBlockSaved(request));
    return request;
  }

  const mutation = useApiMutation(saveBlock, {
    onSuccess,
    getSuccessMessage: request =>
      request.isBlocked
        ? `Blocked ${name}. Their messages are hidden. You can undo this in Settings.`
        : `Unblocked ${name}.`,
  });

  function toggleBlock() {
    if (!isBlocked && blockedUserIds.length >= MAX_BLOCKED_USERS) {
      showErrorToast(`You can block up to ${MAX_BLOCKED_USERS} people. Unblock someone in Settings first.`);
    } else {
      mutation.submit({ userId, targetUserId, isBlocked: !isBlocked });
    }
  }

  return {
    label: isBlocked ? 'Unblock this person' : 'Block this person',
    icon: isBlocked ? 'account-check-outline' : 'cancel',
    disabled: mutation.isPending,
    'aria-busy': mutation.isPending,
    onPress: toggleBlock,
  };
}

/** Returns the report and block actions for a member, and none for the current user. */
export function usePersonActions({ userId, name }) {
  const isCurrentUser = useSelector(selectUserId) === userId;
  const reportAction = useReportAction({ targetType: 'user', targetId: userId, title: name });
  const blockAction = useBlockAction({ userId, name });
  return isCurrentUser ? [] : [reportAction, blockAction];
}
