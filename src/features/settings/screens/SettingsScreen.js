import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { version } from '../../../../package.json';
import { Logo } from '../../../components/art/Logo';
import { Avatar } from '../../../components/Avatar';
import { CardList } from '../../../components/CardList';
import { ChipGroup } from '../../../components/ChipGroup';
import { ListRow, MenuRow } from '../../../components/ListRow';
import { RootHeader } from '../../../components/RootHeader';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { SectionHeader } from '../../../components/SectionHeader';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { OfflineBanner } from '../../../connection/OfflineBanner';
import { SignOutPrompt } from '../../account/components/SignOutPrompt';
import { PolicyLinks } from '../../auth/components/PolicyLinks';
import { CalendarSheet } from '../../calendar/components/CalendarSheet';
import { selectProfile } from '../../profile/profileSlice';
import { NotificationSettings } from '../components/NotificationSettings';
import { APPEARANCE_OPTIONS, appearanceChanged, selectAppearance } from '../settingsSlice';

export function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const appearance = useSelector(selectAppearance);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  return (
    <Screen>
      <RootHeader title="Settings" caption="Your account and this phone" />
      <ScreenBody gap="lg">
        <OfflineBanner />
        <Stack>
          <CardList>
            <ListRow
              aria-label={`Edit profile, ${profile.displayName}, ${profile.email}`}
              leading={<Avatar userId={profile.id} name={profile.displayName} size={52} />}
              title={profile.displayName}
              subtitle={profile.email}
              trailing={
                <Text variant="label" color="primaryText">
                  Edit
                </Text>
              }
              onPress={() => navigation.navigate('EditProfile')}
            />
          </CardList>
          <SectionHeader title="Notifications" />
          <NotificationSettings />
          <SectionHeader title="Appearance" />
          <ChipGroup
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={value => dispatch(appearanceChanged(value))}
          />
        </Stack>
        <CardList>
          <MenuRow
            label="Calendar subscription"
            icon="calendar-sync-outline"
            hasChevron
            onPress={() => setIsCalendarOpen(true)}
          />
          <MenuRow
            label="Blocked people"
            icon="cancel"
            hasChevron
            onPress={() => navigation.navigate('BlockedPeople')}
          />
          <MenuRow
            label="View terms"
            icon="file-document-outline"
            hasChevron
            onPress={() => navigation.navigate('ViewTerms')}
          />
          <SignOutPrompt>
            {({ requestSignOut, isPending }) => (
              <MenuRow
                label={isPending ? 'Signing out…' : 'Sign out'}
                icon="logout"
                disabled={isPending}
                onPress={requestSignOut}
              />
            )}
          </SignOutPrompt>
          <MenuRow
            label="Delete account"
            icon="trash-can-outline"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </CardList>
        <PolicyLinks />
        <Row justify="center">
          <Logo size={20} />
          <Text variant="caption" color="textMuted">
            Courtfolk {version}
          </Text>
        </Row>
      </ScreenBody>
      {isCalendarOpen && <CalendarSheet onClose={() => setIsCalendarOpen(false)} />}
    </Screen>
  );
}
