import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, TextButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { OfflineBanner } from '../../../connection/OfflineBanner';
import { RequestDialog } from '../../../connection/RequestDialog';
import { useServices } from '../../../services/ServicesContext';

export function PendingGroupScreen({ membership: { groupId, groupName } }) {
  const { api } = useServices();
  const navigation = useNavigation();
  const [isWithdrawing, setIsWithdrawing] = useState(false);

  const footer = (
    <>
      <Button label="Back to Groups" onPress={() => navigation.popTo('Home', { screen: 'Groups' })} />
      <TextButton label="Withdraw request" isDestructive onPress={() => setIsWithdrawing(true)} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={groupName} />
      <ScreenBody footer={footer}>
        <OfflineBanner />
        <EmptyState
          icon="timer-sand"
          title="Waiting for admin approval"
          message="The admins have your request. We'll let you know when they answer."
        />
      </ScreenBody>
      {isWithdrawing && (
        <RequestDialog
          icon="account-cancel-outline"
          title="Withdraw your request?"
          message={`You'll need an invite code to ask to join ${groupName} again.`}
          confirmLabel="Withdraw request"
          cancelLabel="Keep waiting"
          sendRequest={() => api.leaveGroup({ groupId })}
          successMessage="Request withdrawn."
          onClose={() => setIsWithdrawing(false)}
        />
      )}
    </Screen>
  );
}
