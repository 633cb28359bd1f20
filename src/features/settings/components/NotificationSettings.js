import { useSelector } from 'react-redux';

import { CardList } from '../../../components/CardList';
import { SwitchRow } from '../../../components/SwitchRow';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useServices } from '../../../services/ServicesContext';
import { selectProfile } from '../../profile/profileSlice';

const SETTINGS = [
  { settingName: 'newSession', title: 'New sessions' },
  { settingName: 'sessionChanges', title: 'Changes and cancellations' },
  { settingName: 'reminders', title: 'Reminders' },
  { settingName: 'onMyWay', title: 'On my way' },
  {
    settingName: 'urgentEmail',
    title: 'Urgent changes by email',
    subtitle: 'If your session moves or is cancelled, or you get a spot',
  },
];

function SettingSwitch({ settingName, title, subtitle }) {
  const { api } = useServices();
  const profile = useSelector(selectProfile);
  const update = useApiMutation(api.updateNotificationSetting);
  return (
    <SwitchRow
      title={title}
      subtitle={subtitle}
      isOn={update.isPending ? update.request.isEnabled : profile.notificationSettings[settingName]}
      onChange={isEnabled => update.submit({ userId: profile.id, settingName, isEnabled })}
    />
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
