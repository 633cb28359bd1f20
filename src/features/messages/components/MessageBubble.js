import { Avatar } from '../../../components/Avatar';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADII, SIZES, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { formatLocalDateTime } from '../../../utils/dateFormats';
import { convertToPhoneDateTime } from '../../../utils/phoneTime';
import { forceLeftToRight } from '../../../utils/text';
import { FORMER_MEMBER_NAME } from '../../members/membersSlice';

const AVATAR_SIZE = 32;

export function MessageBubble({ message, authorName, isOwn, onPress }) {
  const styles = useStyles();
  const { authorId, text, isAnnouncement, createdAt } = message;
  const timeText = formatLocalDateTime(convertToPhoneDateTime(createdAt), 'time');
  const displayName = isOwn ? 'You' : (authorName ?? FORMER_MEMBER_NAME);
  const details = (
    <Row gap="xxs" justify={isOwn ? 'flex-end' : 'flex-start'} isWrapping style={styles.details}>
      <Text variant="caption" color="textMuted" style={styles.detailsText}>
        {isOwn ? timeText : forceLeftToRight(`${displayName} · ${timeText}`)}
      </Text>
      {isAnnouncement && <Pill icon="bullhorn-outline" label="Announcement" />}
    </Row>
  );

  return (
    <Row style={[styles.message, isOwn ? styles.ownMessage : styles.otherMessage]}>
      {!isOwn && <Avatar userId={authorId} name={authorName} size={AVATAR_SIZE} />}
      <Stack gap="xxs" isFlexible style={isOwn ? styles.ownContent : styles.otherContent}>
        {!isOwn && details}
        <Touchable
          aria-label={`${displayName}: ${text}`}
          accessibilityHint="Shows this message's options"
          onPress={onPress}
          style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
        >
          <Text color={isOwn ? 'onPrimary' : 'text'} align="auto">
            {text}
          </Text>
        </Touchable>
        {isOwn && details}
      </Stack>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  message: { alignItems: 'flex-start', paddingTop: SPACING.sm },
  ownMessage: { paddingLeft: 2 * AVATAR_SIZE },
  otherMessage: { paddingRight: AVATAR_SIZE },
  ownContent: { alignItems: 'flex-end' },
  otherContent: { alignItems: 'flex-start' },
  details: { alignSelf: 'stretch', columnGap: SPACING.xs },
  detailsText: { flexShrink: 1 },
  bubble: {
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  ownBubble: {
    borderTopRightRadius: SPACING.xxs,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  otherBubble: {
    borderTopLeftRadius: SPACING.xxs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
