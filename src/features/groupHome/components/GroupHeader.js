import { countCharacters, formatCount } from '@courtfolk/functions/domain';

import { IconButton } from '../../../components/IconButton';
import { SportHeader } from '../../../components/SportHeader';
import { HEADER_MAX_FONT_SCALE } from '../../../components/sportHeaderParts';
import { Text } from '../../../components/Text';
import { useIsCompactLayout } from '../../../hooks/accessibilityHooks';
import { formatGroupSummary } from '../../groups/formatGroupSummary';
import { useGroup } from '../../groups/GroupContext';
import { GroupMenu } from './GroupMenu';

/** A longer name gets smaller type, so that the expanded header leaves room for the content. */
function getNameVariant(name) {
  const characterCount = countCharacters(name);
  if (characterCount <= 20) {
    return 'display';
  }
  return characterCount <= 40 ? 'title' : 'heading';
}

export function GroupHeader({ invites }) {
  const { group, isAdmin } = useGroup();
  const isCompact = useIsCompactLayout();
  const actions = (
    <>
      {isAdmin && (
        <IconButton
          icon="account-plus-outline"
          label="Invite players"
          variant="onSport"
          isLoading={invites.isCreating}
          onPress={invites.openLatestInvite}
        />
      )}
      <GroupMenu />
    </>
  );

  return (
    <SportHeader
      sport={group.sport}
      actions={actions}
      compactTitle={group.name}
      compactSubtitle={isCompact ? formatCount(group.memberCount, 'member') : formatGroupSummary(group)}
    >
      <Text
        role="heading"
        variant={getNameVariant(group.name)}
        color="onSport"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
      >
        {group.name}
      </Text>
      <Text variant="caption" color="onSportMuted" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        {formatGroupSummary(group)}
        {isAdmin && " · You're an admin"}
      </Text>
    </SportHeader>
  );
}
