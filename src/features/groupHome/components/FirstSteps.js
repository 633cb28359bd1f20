import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { CardList } from '../../../components/CardList';
import { Heading } from '../../../components/Heading';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Stack } from '../../../components/Stack';
import { SPACING } from '../../../theme/metrics';
import { useGroup } from '../../groups/GroupContext';

/** An admin's checklist in a group that has never had a session. */
export function FirstSteps({ invites }) {
  const navigation = useNavigation();
  const { group } = useGroup();
  const doneTile = <IconTile icon="check" tone="success" />;
  const hasPlayers = group.memberCount > 1;

  return (
    <Stack gap="md" style={styles.container}>
      <Heading
        variant="title"
        title="Get your first game on"
        subtitle="No sessions yet. Three steps and you're playing."
      />
      <CardList>
        <ListRow leading={doneTile} title="Create your group" subtitle="Done" />
        <ListRow
          leading={hasPlayers ? doneTile : <IconTile icon="account-plus-outline" />}
          title="Invite your players"
          subtitle={hasPlayers ? 'Done. Invite more any time' : 'Share a link, a code or a QR'}
          hasChevron
          disabled={invites.isCreating}
          onPress={invites.openLatestInvite}
        />
        <ListRow
          leading={<IconTile icon="email-outline" />}
          title="Or invite them by email"
          subtitle="They won't need the app"
          hasChevron
          onPress={() => navigation.navigate('InviteByEmail', { groupId: group.id })}
        />
        <ListRow
          leading={<IconTile icon="calendar-plus-outline" />}
          title="Propose a session"
          subtitle="Pick a venue and a time"
          hasChevron
          onPress={() => navigation.navigate('ProposeSession', { groupId: group.id })}
        />
      </CardList>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.lg },
});
