import sortBy from 'lodash/sortBy';
import { useWindowDimensions } from 'react-native';

import { AvatarStack } from '../../../components/AvatarStack';
import { Card } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { Court, COURT_MAX_FONT_SCALE } from '../../../components/Court';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { SectionHeader } from '../../../components/SectionHeader';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toasts';
import { useGroup } from '../../groups/GroupContext';
import { findCourtIndex, formatCourtName } from '../roundFormats';

function formatNames(players) {
  return players.map(({ name }) => name).join(', ');
}

function CourtSection({ title, teams, isOwn }) {
  const { sport } = useGroup().group;
  const { fontScale } = useWindowDimensions();
  const matchText = teams.map(team => team.map(({ name }) => name).join(' and ')).join(' against ');
  return (
    <Stack>
      <SectionHeader title={title} action={isOwn && <Pill tone="accent" label="You're here" />} />
      {fontScale > COURT_MAX_FONT_SCALE ? (
        <Card>
          <Text>{matchText}</Text>
        </Card>
      ) : (
        <Court
          sport={sport}
          spots={teams.flat().map((player, index) => ({ id: index, player }))}
          onPlayerPress={() => showToast(matchText)}
        />
      )}
    </Stack>
  );
}

/** The courts and byes of `round`, with the user's own first. */
export function RoundCourts({ round, getPlayer }) {
  const { group, membership } = useGroup();
  const ownIndex = findCourtIndex(round, membership.userId);
  const hasOwnBye = round.byePlayerIds.includes(membership.userId);
  const byePlayers = round.byePlayerIds.map(getPlayer);
  const byeCard = byePlayers.length > 0 && (
    <CardList>
      <ListRow
        title={hasOwnBye ? "You're sitting out" : 'Sitting out'}
        subtitle={formatNames(byePlayers)}
        trailing={<AvatarStack players={byePlayers} />}
      />
    </CardList>
  );

  return (
    <>
      {hasOwnBye && byeCard}
      {sortBy([...round.courts.entries()], ([index]) => index !== ownIndex).map(([index, court]) => (
        <CourtSection
          key={index}
          title={formatCourtName(group.sport, index)}
          teams={[court.teamAPlayerIds.map(getPlayer), court.teamBPlayerIds.map(getPlayer)]}
          isOwn={index === ownIndex}
        />
      ))}
      {!hasOwnBye && byeCard}
    </>
  );
}
