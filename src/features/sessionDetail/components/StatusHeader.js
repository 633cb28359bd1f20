import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SIZES, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';

const MAX_PREVIEW_COUNT = 3;

function StatusTitle({ title, count }) {
  return <Text role="heading" variant="bodyStrong">{`${title} · ${count.toLocaleString()}`}</Text>;
}

/** The heading of a grid inside a card. */
export function StatusHeader({ title, count }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <StatusTitle title={title} count={count} />
    </View>
  );
}

/** The heading of a grid that expands. While collapsed and without an `action`, it previews `userIds`. */
export function CollapsibleStatusHeader({ title, userIds, getPlayer, action, isExpanded, onToggle }) {
  const styles = useStyles();
  const previewPlayers = isExpanded || action ? [] : userIds.slice(0, MAX_PREVIEW_COUNT).map(getPlayer);
  return (
    <View>
      {/* A sibling of `action`, because a screen reader cannot reach a button inside a button. */}
      <Touchable
        aria-label={`${isExpanded ? 'Hide' : 'Show'} players: ${title}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={[StyleSheet.absoluteFill, styles.toggle]}
      >
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />
      </Touchable>
      <View style={styles.content}>
        <View style={styles.title}>
          <StatusTitle title={title} count={userIds.length} />
        </View>
        {action ?? (
          <View style={styles.preview}>
            {previewPlayers.map(({ id, name }) => (
              <Avatar key={id} userId={id} name={name} size={28} style={styles.avatar} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: { paddingTop: SPACING.sm },
  toggle: { alignItems: 'flex-end', justifyContent: 'center' },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    minHeight: SIZES.control,
    marginRight: SPACING.xxl,
    paddingVertical: SPACING.xxs,
    pointerEvents: 'box-none',
  },
  title: { flexShrink: 1, pointerEvents: 'none' },
  preview: { flexDirection: 'row', pointerEvents: 'none' },
  avatar: { marginLeft: -SPACING.xs, borderWidth: 2, borderColor: colors.surface },
}));
