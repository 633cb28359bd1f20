import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { CourtFan } from '../../../components/art/CourtFan';
import { EmptyState } from '../../../components/EmptyState';
import { selectMemberships } from '../../groups/groupsSlice';

/** Schedule without a session in the listed days. `showLaterDays` is null unless a later session exists. */
export function ScheduleEmptyState({ showLaterDays }) {
  const navigation = useNavigation();
  const hasGroup = useSelector(selectMemberships).some(membership => membership.status === 'active');

  if (showLaterDays) {
    return (
      <EmptyState
        art={<CourtFan />}
        title="A quiet two weeks"
        message="Your next session is further ahead."
        action={{ label: 'Show later sessions', onPress: showLaterDays }}
      />
    );
  }
  return (
    <EmptyState
      art={<CourtFan />}
      title="Nothing planned yet"
      message={hasGroup ? 'Open a group and propose a session.' : 'Join a group to see its sessions here.'}
      action={{ label: 'Go to Groups', onPress: () => navigation.navigate('Groups') }}
    />
  );
}
