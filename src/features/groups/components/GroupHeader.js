import { countCharacters } from '@courtfolk/functions/domain';

import { IconButton } from '../../../components/IconButton';
import { SportHeader } from '../../../components/SportHeader';
import { Text } from '../../../components/Text';
import { formatGroupSummary } from '../formatGroupSummary';
import { useGroup } from '../GroupContext';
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
      <Text role="heading" variant={getNameVariant(group.name)} color="onSport">
        {group.name}
      </Text>
      <Text variant="caption" color="onSportMuted">
        {formatGroupSummary(group)}
        {isAdmin && " · You're an admin"}
      </Text>
    </SportHeader>
  );
}
