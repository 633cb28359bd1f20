import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { ROOT_STACK_ID } from '../components/Screen';
import { AcceptTermsScreen } from '../features/account/screens/AcceptTermsScreen';
import { AccountLoadingScreen } from '../features/account/screens/AccountLoadingScreen';
import { ProfileSetupScreen } from '../features/account/screens/ProfileSetupScreen';
import { selectAccountStage } from '../features/account/selectAccountStage';
import { selectUserId } from '../features/auth/authSlice';
import { SignInCodeScreen } from '../features/auth/screens/SignInCodeScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { InviteByEmailScreen } from '../features/emailInvites/screens/InviteByEmailScreen';
import { GroupHomeScreen } from '../features/groupHome/screens/GroupHomeScreen';
import { GroupGate } from '../features/groups/components/GroupGate';
import { CreateGroupScreen } from '../features/groups/screens/CreateGroupScreen';
import { EditGroupScreen } from '../features/groups/screens/EditGroupScreen';
import { TimeZoneScreen } from '../features/groups/screens/TimeZoneScreen';
import { JoinGroupScreen } from '../features/invites/screens/JoinGroupScreen';
import { ChooseAdminScreen } from '../features/members/screens/ChooseAdminScreen';
import { MessagesScreen } from '../features/messages/screens/MessagesScreen';
import { ReportScreen } from '../features/moderation/screens/ReportScreen';
import { PollScreen } from '../features/polls/screens/PollScreen';
import { EditProfileScreen } from '../features/profile/screens/EditProfileScreen';
import { RoundsScreen } from '../features/rounds/screens/RoundsScreen';
import { AddPlayerScreen } from '../features/sessionDetail/screens/AddPlayerScreen';
import { SessionScreen } from '../features/sessionDetail/screens/SessionScreen';
import { EditSessionScreen } from '../features/sessions/screens/EditSessionScreen';
import { ProposeSessionScreen } from '../features/sessions/screens/ProposeSessionScreen';
import { BlockedPeopleScreen } from '../features/settings/screens/BlockedPeopleScreen';
import { DeleteAccountScreen } from '../features/settings/screens/DeleteAccountScreen';
import { ViewTermsScreen } from '../features/terms/screens/ViewTermsScreen';
import { AddVenueScreen } from '../features/venues/screens/AddVenueScreen';
import { EditVenueScreen } from '../features/venues/screens/EditVenueScreen';
import { useTheme } from '../theme/ThemeProvider';
import { AccountSync } from './AccountSync';
import { LinkRouter } from './LinkRouter';
import { RootTabs } from './RootTabs';

const RootStack = createNativeStackNavigator();

/** A link can change the params of the current screen, so its state is keyed by what it shows. */
function renderGroupLayout({ route, children }) {
  const { groupId, sessionId, pollId } = route.params;
  return (
    <GroupGate key={sessionId ?? pollId ?? groupId} groupId={groupId}>
      {children}
    </GroupGate>
  );
}

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

/** Only the screens of the user's account stage exist, so no link or back gesture can skip a step. */
function StageNavigator() {
  const stage = useSelector(selectAccountStage);
  const isMotionReduced = useReducedMotion();
  const screenOptions = { headerShown: false, animation: isMotionReduced ? 'none' : 'default' };

  return (
    <>
      <RootStack.Navigator id={ROOT_STACK_ID} screenOptions={screenOptions}>
        {stage === 'signIn' && (
          <>
            <RootStack.Screen name="SignIn" component={SignInScreen} />
            <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
          </>
        )}
        {stage === 'loading' && <RootStack.Screen name="AccountLoading" component={AccountLoadingScreen} />}
        {stage === 'terms' && <RootStack.Screen name="AcceptTerms" component={AcceptTermsScreen} />}
        {stage === 'profile' && <RootStack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
        {stage === 'ready' && (
          <>
            <RootStack.Screen name="Home" component={RootTabs} />
            <RootStack.Screen name="CreateGroup" component={CreateGroupScreen} />
            <RootStack.Screen name="JoinGroup" component={JoinGroupScreen} />
            <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
            <RootStack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
            <RootStack.Screen name="ViewTerms" component={ViewTermsScreen} />
            <RootStack.Group screenLayout={renderGroupLayout}>
              <RootStack.Screen name="Group" component={GroupHomeScreen} />
              <RootStack.Screen name="EditGroup" component={EditGroupScreen} />
              <RootStack.Screen name="InviteByEmail" component={InviteByEmailScreen} />
              <RootStack.Screen name="TimeZone" component={TimeZoneScreen} />
              <RootStack.Screen name="AddVenue" component={AddVenueScreen} />
              <RootStack.Screen name="EditVenue" component={EditVenueScreen} />
              <RootStack.Screen name="Session" component={SessionScreen} />
              <RootStack.Screen name="AddPlayer" component={AddPlayerScreen} />
              <RootStack.Screen name="Messages" component={MessagesScreen} />
              <RootStack.Screen name="Poll" component={PollScreen} />
              <RootStack.Screen name="Rounds" component={RoundsScreen} />
              <RootStack.Screen name="Report" component={ReportScreen} />
              <RootStack.Screen name="ProposeSession" component={ProposeSessionScreen} />
              <RootStack.Screen name="EditSession" component={EditSessionScreen} />
            </RootStack.Group>
          </>
        )}
        {(stage === 'terms' || stage === 'ready') && (
          <RootStack.Group navigationKey={stage}>
            <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            <RootStack.Screen name="ChooseAdmin" component={ChooseAdminScreen} layout={renderGroupLayout} />
          </RootStack.Group>
        )}
      </RootStack.Navigator>
      {stage === 'ready' && <LinkRouter />}
    </>
  );
}

export function RootNavigator() {
  const userId = useSelector(selectUserId);
  const navigationTheme = useNavigationTheme();
  return (
    <NavigationContainer key={userId} theme={navigationTheme}>
      {userId ? (
        <AccountSync userId={userId}>
          <StageNavigator />
        </AccountSync>
      ) : (
        <StageNavigator />
      )}
    </NavigationContainer>
  );
}
