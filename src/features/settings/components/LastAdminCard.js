import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SportTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { SPACING } from '../../../theme/metrics';
import { DeleteGroupDialog } from '../../groups/components/DeleteGroupDialog';
import { formatGroupSummary } from '../../groups/formatGroupSummary';
import { selectGroup } from '../../groups/groupsSlice';
import { useMembers } from '../../members/hooks/useMembers';
import { selectIsLastAdmin } from '../../members/membersSlice';

/** Loads the group's members. If the user is its last admin, offers to promote one or to delete the group. */
export function LastAdminCard({ groupId }) {
  const navigation = useNavigation();
  const group = useSelector(state => selectGroup(state, groupId));
  const isLastAdmin = useSelector(state => selectIsLastAdmin(state, groupId));
  const { members } = useMembers(groupId);
  const [isDeleting, setIsDeleting] = useState(false);
  if (!group || !isLastAdmin) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<SportTile sport={group.sport} size={44} />}
        title={group.name}
        subtitle={formatGroupSummary(group)}
      />
      <Row isWrapping>
        {members.length > 1 && (
          <Button
            label="Choose an admin"
            aria-label={`Choose an admin for ${group.name}`}
            size="small"
            isFlexible
            onPress={() => navigation.navigate('ChooseAdmin', { groupId })}
          />
        )}
        <Button
          label="Delete group"
          aria-label={`Delete group ${group.name}`}
          variant="destructive"
          size="small"
          isFlexible
          onPress={() => setIsDeleting(true)}
        />
      </Row>
      {isDeleting && <DeleteGroupDialog group={group} onClose={() => setIsDeleting(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xxs },
});
