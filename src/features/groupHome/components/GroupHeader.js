import { countCharacters } from '@courtfolk/functions/domain';

import { IconButton } from '../../../components/IconButton';
import { HEADER_MAX_FONT_SCALE, SportHeader } from '../../../components/SportHeader';
import { Text } from '../../../components/Text';
import { formatGroupSummary } from '../../groups/formatGroupSummary';
import { useGroup } from '../../groups/GroupContext';
import { GroupMenu } from './GroupMenu';

/** The header does not scroll, so a longer name gets smaller type instead of more lines. */
function getNameVariant(name) {
  const characterCount = countCharacters(name);
  if (characterCount <= 20) {
    return 'display';
  }
  return characterCount <= 40 ? 'title' : 'heading';
}

export function GroupHeader({ invites }) {
  const { group, isAdmin } = useGroup();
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
    <SportHeader sport={group.sport} actions={actions}>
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
