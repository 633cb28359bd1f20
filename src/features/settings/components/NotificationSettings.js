import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { CardList } from '../../../components/CardList';
import { SwitchRow } from '../../../components/SwitchRow';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../theme/ThemeProvider';
import { notificationSettingSaved, selectProfile } from '../../profile/profileSlice';

const SETTINGS = [
  { settingName: 'newSession', title: 'New sessions' },
  { settingName: 'sessionChanges', title: 'Changes and cancellations' },
  { settingName: 'reminders', title: 'Reminders' },
  { settingName: 'onMyWay', title: 'On my way' },
  { settingName: 'sessionMessages', title: 'Messages' },
  {
    settingName: 'sessionEmail',
    title: 'Sessions by email',
    subtitle: 'New sessions and reminders, if on above, and join requests',
  },
  {
    settingName: 'urgentEmail',
    title: 'Urgent changes by email',
    subtitle: 'If your session moves, is cancelled or has an announcement, or you get a spot',
  },
];

/** The switch moves only once the server has the new value. */
function SettingSwitch({ settingName, title, subtitle }) {
  const { api } = useServices();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const update = useApiMutation(api.updateNotificationSetting, {
    onSuccess: (response, request) => dispatch(notificationSettingSaved(request)),
  });

  function saveSetting(isEnabled) {
    if (!update.isPending) {
      update.submit({ userId: profile.id, settingName, isEnabled });
    }
  }

  return (
    <View>
      <View style={update.isPending && styles.pendingRow}>
        <SwitchRow
          title={title}
          subtitle={subtitle}
          isOn={profile.notificationSettings[settingName]}
          onChange={saveSetting}
        />
      </View>
      {update.isPending && (
        <ActivityIndicator aria-label={`Saving ${title}`} color={colors.text} style={styles.spinner} />
      )}
    </View>
  );
}

export function NotificationSettings() {
  return (
    <CardList>
      {SETTINGS.map(setting => (
        <SettingSwitch key={setting.settingName} {...setting} />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  pendingRow: { opacity: 0.3 },
  // Centred on the switch.
  spinner: { position: 'absolute', top: 0, bottom: 0, end: 0, width: 50 },
});
