import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type FC, useContext } from 'react';
import { useRefetchTriggers } from '../hooks/useRefetchTriggers';
import AlertRuleScreen from '../screens/alerts/AlertRuleScreen';
import AlertsScreen from '../screens/alerts/AlertsScreen';
import NewAlertRuleScreen from '../screens/alerts/NewAlertRuleScreen';
import EnterCodeScreen from '../screens/auth/EnterCodeScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import CardDetailScreen from '../screens/card/CardDetailScreen';
import FindCollectorsScreen from '../screens/feed/FindCollectorsScreen';
import SharePullScreen from '../screens/feed/SharePullScreen';
import ImportScreen from '../screens/import/ImportScreen';
import InsightsScreen from '../screens/insights/InsightsScreen';
import PaywallScreen from '../screens/paywall/PaywallScreen';
import CollectorListScreen from '../screens/profile/CollectorListScreen';
import EditProfileScreen from '../screens/profile/EditProfileScreen';
import MyProfileScreen from '../screens/profile/MyProfileScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import CorrectScanScreen from '../screens/scan/CorrectScanScreen';
import ReviewStackScreen from '../screens/scan/ReviewStackScreen';
import ScanSearchScreen from '../screens/scan/ScanSearchScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import AddItemScreen from '../screens/vault/AddItemScreen';
import AllPsa10Screen from '../screens/vault/AllPsa10Screen';
import DisposeItemScreen from '../screens/vault/DisposeItemScreen';
import EditItemScreen from '../screens/vault/EditItemScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/sessionSlice';
import { ColorSchemeContext, useColors } from '../theme';
import type { StackRoutes } from '../types/routes';
import BottomTabs from './BottomTabs';
import { LINKING } from './linking';

const Stack = createNativeStackNavigator<StackRoutes>();

function useNavigationTheme(): Theme {
  const { primary, background, surface, text, divider, loss } = useColors();
  return {
    dark: useContext(ColorSchemeContext) === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary,
      background,
      text,
      card: surface,
      border: divider,
      notification: loss,
    },
  };
}

const RootNavigation: FC = () => {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const theme = useNavigationTheme();
  useRefetchTriggers();
  return (
    <NavigationContainer linking={LINKING} theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={BottomTabs} />
            <Stack.Screen name="ReviewStack" component={ReviewStackScreen} />
            <Stack.Screen name="CorrectScan" component={CorrectScanScreen} />
            <Stack.Screen name="ScanSearch" component={ScanSearchScreen} />
            <Stack.Screen name="CardDetail" component={CardDetailScreen} />
            <Stack.Screen name="AddItem" component={AddItemScreen} />
            <Stack.Screen name="EditItem" component={EditItemScreen} />
            <Stack.Screen name="DisposeItem" component={DisposeItemScreen} />
            <Stack.Screen name="AllPsa10" component={AllPsa10Screen} />
            <Stack.Screen
              name="FindCollectors"
              component={FindCollectorsScreen}
            />
            <Stack.Screen name="SharePull" component={SharePullScreen} />
            <Stack.Screen
              name="CollectorList"
              component={CollectorListScreen}
            />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="MyProfile" component={MyProfileScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Insights" component={InsightsScreen} />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="NewAlertRule" component={NewAlertRuleScreen} />
            <Stack.Screen name="AlertRule" component={AlertRuleScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigation;
