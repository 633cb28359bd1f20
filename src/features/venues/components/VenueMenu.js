import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getErrorCodeMessage } from '../../../api/errorMessages';
import { ActionSheet } from '../../../components/ActionSheet';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { RequestDialog } from '../../../connection/RequestDialog';
import { useServices } from '../../../services/ServicesContext';
import { useGroup } from '../../groups/GroupContext';

/** The actions on `venue`, which `sessionCount` upcoming sessions use. Navigating away closes it. */
export function VenueMenu({ venue, sessionCount, onClose }) {
  const { api } = useServices();
  const navigation = useNavigation();
  const { group, isAdmin } = useGroup();
  const [isDeleting, setIsDeleting] = useState(false);

  if (isDeleting && sessionCount > 0) {
    return (
      <ConfirmDialog
        icon="calendar-alert-outline"
        tone="warning"
        title="This venue is in use"
        message={getErrorCodeMessage('venue-in-use', { sessionCount })}
        confirmLabel="View sessions"
        onConfirm={() => navigation.navigate('Sessions')}
        onClose={onClose}
      />
    );
  }
  if (isDeleting) {
    return (
      <RequestDialog
        icon="trash-can-outline"
        title="Delete this venue?"
        message={`${venue.name} will leave the list. Past sessions keep its name and address.`}
        confirmLabel="Delete venue"
        cancelLabel="Keep it"
        sendRequest={() => api.deleteVenue({ venueId: venue.id })}
        successMessage="Venue deleted."
        onClose={onClose}
      />
    );
  }

  const actions = [
    {
      label: 'Edit venue',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EditVenue', { groupId: group.id, venue }),
    },
    isAdmin && {
      label: 'Delete venue',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setIsDeleting(true),
    },
  ];
  return <ActionSheet title={venue.name} actions={actions} onClose={onClose} />;
}
