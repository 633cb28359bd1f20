import { useNavigation } from '@react-navigation/native';

import { canManageSession, canMixCourts, SPORTS } from '@courtfolk/functions/domain';

import { CardList } from '../../../components/CardList';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useGroup } from '../../groups/GroupContext';
import { useRounds } from '../hooks/useRounds';
import { formatOwnPosition } from '../roundFormats';

/** Shows the current round on Session detail, or offers "Mix courts" to an organiser. */
export function RoundsRow({ session, currentTime }) {
  const navigation = useNavigation();
  const { group, membership } = useGroup();
  const lastRound = useRounds(session, currentTime).rounds?.at(-1);
  const canMix = canManageSession(session, membership) && canMixCourts(session, 1, currentTime);
  if (!lastRound && !canMix) {
    return null;
  }
  return (
    <CardList>
      <ListRow
        leading={<IconTile icon="shuffle-variant" />}
        title={lastRound ? `Round ${lastRound.roundNumber}` : `Mix ${SPORTS[group.sport].courtNoun}s`}
        subtitle={
          lastRound
            ? formatOwnPosition(group.sport, lastRound, membership.userId)
            : 'Fair rounds, live on every phone'
        }
        hasChevron
        onPress={() => navigation.navigate('Rounds', { groupId: group.id, sessionId: session.id })}
      />
    </CardList>
  );
}
