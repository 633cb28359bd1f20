import sortBy from 'lodash/sortBy';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { SportTile } from '../../../components/IconTile';
import { AVATAR_COLORS } from '../../../theme/colors';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { selectGroup, selectMemberships } from '../../groups/groupsSlice';

const BADGE_SIZE = 24;

/** Returns the index of `group` among the user's groups of its sport, oldest first, or null if it is the only one. */
function selectSameSportIndex(state, group) {
  const memberships = selectMemberships(state).filter(
    ({ groupId }) => selectGroup(state, groupId)?.sport === group.sport,
  );
  return memberships.length > 1
    ? sortBy(memberships, 'joinedAt').findIndex(({ groupId }) => groupId === group.id)
    : null;
}

/** A group's SportTile. Groups that share a sport each add their initial, on a colour of their own. */
export function GroupTile({ group, size }) {
  const styles = useStyles();
  const index = useSelector(state => selectSameSportIndex(state, group));
  return (
    <View>
      <SportTile sport={group.sport} size={size} />
      {index !== null && (
        <Avatar
          userId={group.id}
          name={group.name}
          size={BADGE_SIZE}
          style={[styles.badge, { backgroundColor: AVATAR_COLORS[index % AVATAR_COLORS.length] }]}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  badge: { position: 'absolute', right: -6, bottom: -6, borderWidth: 2, borderColor: colors.surface },
}));
