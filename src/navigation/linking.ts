import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '../types/routes';

export const LINKING: LinkingOptions<StackRoutes> = {
  prefixes: ['foilworth://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Search: 'search',
          Scan: 'scan',
          Vault: 'vault',
          Feed: 'feed',
        },
      },
      SignIn: 'sign-in',
      CardDetail: 'card/:refId',
      AddItem: 'card/:refId/add',
      EditItem: 'vault/items/:itemId',
      Import: 'import',
      Insights: 'insights',
      Alerts: 'alerts',
      NewAlertRule: 'alerts/new',
      AlertRule: 'card/:refId/alert',
      Paywall: 'pro',
      SharePull: 'share',
      FindCollectors: 'collectors',
      Profile: 'collectors/:handle',
      MyProfile: 'me',
      EditProfile: 'me/edit',
      CollectorList: 'me/:listName(followers|following|follow-requests|blocks)',
      Settings: 'settings',
    },
  },
};
