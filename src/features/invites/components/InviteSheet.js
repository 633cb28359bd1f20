import Clipboard from '@react-native-clipboard/clipboard';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { formatInviteCode, formatInviteMessage } from '@courtfolk/functions/domain';

import { Button, TextButton } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toasts';
import { RequestDialog } from '../../../connection/RequestDialog';
import { useIsCompactLayout } from '../../../hooks/accessibilityHooks';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { useErrorReporter, useServices } from '../../../services/ServicesContext';
import { RADII, SPACING } from '../../../theme/metrics';
import { createStylesHook, useTheme } from '../../../theme/ThemeProvider';
import { useGroup } from '../../groups/GroupContext';
import { formatInviteExpiry } from './InviteRow';

/** True once `code` has left `activeInvites`. A new code can precede the snapshot that lists it. */
function useIsDelisted(code, activeInvites) {
  const isListed = activeInvites?.some(invite => invite.code === code);
  const [wasListed, setWasListed] = useState(false);
  if (isListed && !wasListed) {
    setWasListed(true);
  }
  return wasListed && !isListed;
}

function InviteQrCode({ inviteUrl }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="QR code of the invite link" style={styles.qrCode}>
      <QRCode
        value={inviteUrl}
        size={172}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}

/** Shows the `openedInvite` of `invites` (a useInvites result) while it works, and then offers a new one. */
export function InviteSheet({ invites }) {
  const { openedInvite: invite, closeInvite: onClose } = invites;
  const styles = useStyles();
  // In a compact layout the QR code comes last, so that Copy and Share need no scrolling.
  const isCompact = useIsCompactLayout();
  const { api, inviteBaseUrl, shareService } = useServices();
  const navigation = useNavigation();
  const reportError = useErrorReporter();
  const { group } = useGroup();
  const currentTime = useCurrentTime();
  const [isRevoking, setIsRevoking] = useState(false);
  const { code } = invite;
  const isDelisted = useIsDelisted(code, invites.activeInvites);
  const isExpired = invite.expiresAt <= currentTime;
  const inviteUrl = `${inviteBaseUrl}/${code}`;

  function copyCode() {
    Clipboard.setString(code);
    showToast('Code copied.');
  }

  function shareInvite() {
    shareService
      .shareText(formatInviteMessage({ groupName: group.name, code, inviteUrl }))
      .catch(error => reportError(error, "Couldn't share the invite.", shareInvite));
  }

  function openEmailForm() {
    onClose();
    navigation.navigate('InviteByEmail', { groupId: group.id });
  }

  if (isRevoking) {
    return (
      <RequestDialog
        icon="link-variant-off"
        title="Revoke this code?"
        message={`${formatInviteCode(code)} and its link will stop working. Requests already made will stay.`}
        confirmLabel="Revoke code"
        cancelLabel="Keep it"
        sendRequest={() => api.revokeInvite({ code })}
        successMessage="Code revoked."
        onClose={onClose}
      />
    );
  }

  if (isExpired || isDelisted) {
    return (
      <ConfirmDialog
        icon="link-variant-off"
        tone="primary"
        title={isExpired ? 'This code has expired' : 'This code was revoked'}
        message={`${formatInviteCode(code)} and its link no longer work.`}
        confirmLabel="Create a new code"
        isLoading={invites.isCreating}
        onConfirm={invites.createInvite}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      title={`Invite to ${group.name}`}
      subtitle="You approve everyone who asks to join."
      onClose={onClose}
    >
      <Stack gap="xxs" style={styles.invite}>
        {!isCompact && <InviteQrCode inviteUrl={inviteUrl} />}
        <Text variant="display" align="center" selectable style={styles.code}>
          {formatInviteCode(code)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatInviteExpiry(invite, currentTime)}
        </Text>
      </Stack>
      <Stack gap="xxs">
        <Row isWrapping>
          <Button label="Copy code" icon="content-copy" variant="secondary" isFlexible onPress={copyCode} />
          <Button label="Share" icon="share-variant-outline" isFlexible onPress={shareInvite} />
        </Row>
        <Row justify="space-evenly" isWrapping>
          <TextButton label="Invite by email" onPress={openEmailForm} />
          <TextButton label="Revoke" isDestructive onPress={() => setIsRevoking(true)} />
        </Row>
      </Stack>
      {isCompact && <InviteQrCode inviteUrl={inviteUrl} />}
    </Sheet>
  );
}

const useStyles = createStylesHook(colors => ({
  invite: { alignItems: 'center' },
  qrCode: {
    alignSelf: 'center',
    marginBottom: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.qrBackground,
  },
  code: { letterSpacing: 3 },
}));
