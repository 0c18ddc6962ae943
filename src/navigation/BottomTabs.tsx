import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Icon, { type IconName } from '../components/Icon';
import FeedScreen from '../screens/feed/FeedScreen';
import HomeScreen from '../screens/home/HomeScreen';
import ScanScreen from '../screens/scan/ScanScreen';
import SearchScreen from '../screens/search/SearchScreen';
import VaultScreen from '../screens/vault/VaultScreen';
import type { TabRoutes } from '../types/routes';
import BackgroundTasks from './BackgroundTasks';

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'chart-line',
  Search: 'card-search',
  Scan: 'line-scan',
  Vault: 'cards',
  Feed: 'account-group',
};

const Tab = createBottomTabNavigator<TabRoutes>();

function createIconRenderer(
  name: IconName,
): BottomTabNavigationOptions['tabBarIcon'] {
  return ({ focused }) => (
    <Icon name={name} color={focused ? 'primary' : 'textSecondary'} />
  );
}

// Five labels fit a small phone only at the default font scale.
const renderLabel: BottomTabNavigationOptions['tabBarLabel'] = ({
  focused,
  children,
}) => (
  <AppText
    variant="footnote"
    color={focused ? 'primary' : 'textSecondary'}
    allowFontScaling={false}
    numberOfLines={1}
  >
    {children}
  </AppText>
);

const BottomTabs: FC = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <>
      <BackgroundTasks />
      <Tab.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          title: t(`common.tabs.${route.name}`),
          tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
          tabBarIcon: createIconRenderer(TAB_ICONS[route.name]),
          tabBarLabel: renderLabel,
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        })}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Search" component={SearchScreen} />
        <Tab.Screen name="Scan" component={ScanScreen} />
        <Tab.Screen name="Vault" component={VaultScreen} />
        <Tab.Screen name="Feed" component={FeedScreen} />
      </Tab.Navigator>
    </>
  );
};

export default BottomTabs;
