import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Icon } from '../../../components/Icon';
import { Note } from '../../../components/Note';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADII, SIZES, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { selectHasUnreadMessages } from '../../notifications/notificationsSlice';

/** The announcement and unread state on a session's card, as a button that opens the thread. */
export function MessageNotice({ session: { id: sessionId, groupId, announcement } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isUnread = useSelector(state => selectHasUnreadMessages(state, sessionId));
  if (!announcement && !isUnread) {
    return null;
  }
  const labelParts = [isUnread && 'New messages', announcement && `Announcement: ${announcement.text}`];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join('. ')}
      accessibilityHint="Opens the messages"
      onPress={() => navigation.navigate('Messages', { groupId, sessionId })}
      style={styles.notice}
    >
      <Icon name={announcement ? 'bullhorn-outline' : 'message-outline'} size={18} color="textMuted" />
      <Text variant="caption" numberOfLines={3} style={styles.text}>
        {announcement?.text ?? 'Messages'}
      </Text>
      {isUnread && <Pill tone="accent" label="New" />}
    </Touchable>
  );
}

/** The unread state on a session's compact row. */
export function UnreadMessagesNote({ sessionId }) {
  const isUnread = useSelector(state => selectHasUnreadMessages(state, sessionId));
  return isUnread && <Note gap="xxs" icon="message-badge-outline" color="info" message="New messages" />;
}

const useStyles = createStylesHook(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1 },
}));
