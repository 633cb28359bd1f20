import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { formatCount } from '@courtfolk/functions/domain';

import { getErrorCode } from '../../../api/errors';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { OfflineBanner } from '../../../connection/OfflineBanner';
import { RequestDialog } from '../../../connection/RequestDialog';
import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { useDeletedAccountSignOut } from '../../auth/hooks/useSignOut';
import { selectMemberships } from '../../groups/groupsSlice';
import { selectIsLastAdmin } from '../../members/membersSlice';
import { LastAdminCard } from '../components/LastAdminCard';

export function DeleteAccountScreen() {
  const { api } = useServices();
  const store = useStore();
  const signOut = useDeletedAccountSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const adminGroupIds = useSelector(selectMemberships)
    .filter(membership => membership.role === 'admin')
    .map(membership => membership.groupId);
  const blockingGroupCount = useSelector(
    state => adminGroupIds.filter(groupId => selectIsLastAdmin(state, groupId)).length,
  );

  async function deleteAccount() {
    try {
      await api.deleteAccount({});
    } catch (error) {
      // After a lost response, either a retry reports the deletion or the profile listener has signed out.
      const isDeleted = getErrorCode(error) === 'account-deleted' || selectUserId(store.getState()) === null;
      if (!isDeleted) {
        throw error;
      }
    }
  }

  const footer = (
    <Button
      label="Delete my account"
      variant="destructive"
      isDisabled={blockingGroupCount > 0}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      <ScreenBody gap="sm" footer={footer}>
        <OfflineBanner />
        {blockingGroupCount > 0 && (
          <Banner
            tone="warning"
            icon="shield-account-outline"
            message={`You're the only admin of ${formatCount(blockingGroupCount, 'group')}. First choose another admin, or delete the group.`}
          />
        )}
        {adminGroupIds.map(groupId => (
          <LastAdminCard key={groupId} groupId={groupId} />
        ))}
        <CardList>
          <ListRow
            leading={<IconTile icon="trash-can-outline" tone="error" />}
            title="What we delete"
            subtitle="Your profile, email address, memberships, answers, messages and notifications. Your spots go to the waitlist."
          />
          <ListRow
            leading={<IconTile icon="calendar-month-outline" tone="neutral" />}
            title="What stays"
            subtitle="Venues you added, and sessions you proposed, which will show “Former member”."
          />
        </CardList>
      </ScreenBody>
      {isConfirming && (
        <RequestDialog
          icon="trash-can-outline"
          title="Delete your account?"
          message="You'll leave all your groups. You can't undo this."
          confirmLabel="Delete account"
          cancelLabel="Keep my account"
          sendRequest={deleteAccount}
          onSuccess={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
