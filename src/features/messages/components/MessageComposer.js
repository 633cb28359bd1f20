import union from 'lodash/union';
import without from 'lodash/without';
import { ActivityIndicator } from 'react-native';

import { canManageSession, formatCount, getInOrMaybeUserIds, TEXT_LIMITS } from '@courtfolk/functions/domain';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { TextInput } from '../../../components/TextInput';
import { Touchable } from '../../../components/Touchable';
import { RADII, SIZES, SPACING } from '../../../theme/metrics';
import { createStylesHook, useTheme } from '../../../theme/ThemeProvider';
import { TEXT_STYLES } from '../../../theme/typography';
import { useGroup } from '../../groups/GroupContext';
import { joinDetails } from '../../sessions/sessionFormats';
import { useMessageDraft } from '../hooks/useMessageDraft';

const MAX_LENGTH = TEXT_LIMITS.message.max;
const COUNTER_THRESHOLD = MAX_LENGTH - 100;

function formatAnnouncementHint(session, userId) {
  const recipientCount = without(union(getInOrMaybeUserIds(session), [session.proposerId]), userId).length;
  return recipientCount > 0
    ? `Also emails ${formatCount(recipientCount, 'player')}`
    : "Shows on the session's card";
}

function SendButton({ isDisabled, isLoading, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'textMuted' : 'onPrimary';
  return (
    <Touchable
      aria-label="Send"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.sendButton, isDisabled && styles.disabledButton]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name="send" size={24} color={color} />
      )}
    </Touchable>
  );
}

export function MessageComposer({ session, onSent }) {
  const styles = useStyles();
  const { membership } = useGroup();
  const canAnnounce = canManageSession(session, membership);
  const { typedText, characterCount, isAnnouncement, isSending, sendDraft, changeDraft } = useMessageDraft(
    session,
    { canAnnounce, onSent },
  );
  const isTooLong = characterCount > MAX_LENGTH;

  return (
    <Stack style={[styles.composer, !canAnnounce && styles.withoutSwitch]}>
      {canAnnounce && (
        <SwitchRow
          title="Send as an announcement"
          subtitle={formatAnnouncementHint(session, membership.userId)}
          isOn={isAnnouncement}
          onChange={isOn => changeDraft({ isAnnouncement: isOn })}
        />
      )}
      <Row style={styles.inputRow}>
        <Stack isFlexible>
          <TextInput
            aria-label="Message"
            placeholder={isAnnouncement ? 'Write an announcement' : 'Write a message'}
            multiline
            // Keeps the placeholder on one line.
            numberOfLines={typedText === '' ? 1 : undefined}
            value={typedText}
            hasError={isTooLong}
            onChangeText={text => changeDraft({ text })}
            style={styles.input}
          />
        </Stack>
        <SendButton
          isDisabled={characterCount === 0 || isTooLong}
          isLoading={isSending}
          onPress={sendDraft}
        />
      </Row>
      {characterCount > COUNTER_THRESHOLD && (
        <Text
          role={isTooLong ? 'alert' : undefined}
          variant="caption"
          color={isTooLong ? 'error' : 'textMuted'}
          style={styles.counter}
        >
          {joinDetails(`${characterCount} / ${MAX_LENGTH}`, isTooLong && 'Shorten it to send.')}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStylesHook(colors => ({
  composer: {
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  withoutSwitch: { paddingTop: SPACING.sm },
  inputRow: { alignItems: 'flex-end' },
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    maxHeight: 132,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xxs,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  sendButton: {
    width: SIZES.control,
    height: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
  },
  disabledButton: { backgroundColor: colors.surfaceMuted },
  counter: { paddingTop: SPACING.xxs },
}));
