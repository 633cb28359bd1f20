import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { canEditVenue, isSessionUpcoming, SPORTS } from '@courtfolk/functions/domain';

import { CourtTile } from '../../../components/art/CourtArt';
import { TextButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeader } from '../../../components/SectionHeader';
import { LoadingState } from '../../../connection/LoadingState';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { useGroup } from '../../groups/GroupContext';
import { useAllUpcomingSessions } from '../../sessions/hooks/groupSessionHooks';
import { selectGroupSessions, selectHasUnloadedSessions } from '../../sessions/sessionsSlice';
import { VenueCard } from '../../venues/components/VenueCard';
import { VenueMenu } from '../../venues/components/VenueMenu';
import { useVenues } from '../../venues/hooks/useVenues';
import { TabList } from '../components/TabList';

export function VenuesTab() {
  const navigation = useNavigation();
  const { group, membership } = useGroup();
  const { venues, subscription } = useVenues(group.id);
  useAllUpcomingSessions(group.id);
  const currentTime = useCurrentTime();
  const sessions = useSelector(state => selectGroupSessions(state, group.id));
  const isCountPartial = useSelector(state => selectHasUnloadedSessions(state, group.id));
  const [menuVenue, setMenuVenue] = useState(null);
  const addAction = {
    label: 'Add venue',
    onPress: () => navigation.navigate('AddVenue', { groupId: group.id }),
  };

  function countUpcomingSessions(venue) {
    return sessions.filter(session => session.venueId === venue.id && isSessionUpcoming(session, currentTime))
      .length;
  }

  function renderVenue(venue) {
    return (
      <VenueCard
        venue={venue}
        sessionCount={countUpcomingSessions(venue)}
        isCountPartial={isCountPartial}
        canEdit={canEditVenue(venue, membership)}
        onOpenMenu={() => setMenuVenue(venue)}
      />
    );
  }

  const header =
    venues?.length === 0 ? (
      <EmptyState
        art={<CourtTile sport={group.sport} />}
        title="No venues yet"
        message={`Add the ${SPORTS[group.sport].courtNoun}s where you play, so that everyone can find them.`}
        action={{ ...addAction, icon: 'plus' }}
      />
    ) : (
      <>
        <SectionHeader title="Venues" count={venues?.length} action={<TextButton {...addAction} />} />
        {!venues && <LoadingState subject="venues" subscription={subscription} />}
      </>
    );

  return (
    <>
      <TabList
        sections={[{ key: 'venues', header, items: venues, renderItem: renderVenue, hasSeparateCards: true }]}
      />
      {menuVenue && (
        <VenueMenu
          venue={menuVenue}
          sessionCount={countUpcomingSessions(menuVenue)}
          onClose={() => setMenuVenue(null)}
        />
      )}
    </>
  );
}
