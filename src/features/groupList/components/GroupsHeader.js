import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SIZES, SPACING } from '../../../theme/metrics';
import { NotificationsButton } from '../../notifications/components/NotificationsButton';
import { selectProfile } from '../../profile/profileSlice';

function getGreeting(currentTime) {
  const hour = new Date(currentTime).getHours();
  if (hour >= 5 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function GroupsHeader({ currentTime }) {
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  return (
    <Row style={styles.header}>
      <Stack isFlexible>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {getGreeting(currentTime)}, {profile.displayName.split(' ')[0]}
        </Text>
        <Text role="heading" variant="display">
          Groups
        </Text>
      </Stack>
      <NotificationsButton currentTime={currentTime} />
      <Touchable aria-label="Settings" onPress={() => navigation.navigate('Settings')}>
        <Avatar userId={profile.id} name={profile.displayName} size={SIZES.touchTarget} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.xxs },
});
