import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AlertListName } from './alerts';
import type { CollectorListName } from './social';
import type { VaultFilters } from './vault';

export type TabRoutes = {
  Home: undefined;
  Search: undefined;
  Scan: undefined;
  Vault: VaultFilters | undefined;
  Feed: undefined;
};

/** A card or sealed product, optionally narrowed to one finish and price tier. */
export type CatalogSelection = {
  refId: string;
  finish?: string;
  tier?: string;
  /** The scanned card that this selection came from. Adding it removes it from the scan stack. */
  stackEntryId?: string;
};

export type PaywallReason = 'scans' | 'vault' | 'alerts' | 'insights';

export type StackRoutes = {
  SignIn: undefined;
  EnterCode: { email: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CardDetail: CatalogSelection;
  AddItem: CatalogSelection;
  EditItem: { itemId: string };
  DisposeItem: { itemId: string; type: 'sell' | 'open' };
  AllPsa10: undefined;
  ReviewStack: undefined;
  CorrectScan: { entryIds: string[] };
  ScanSearch: { entryId: string };
  Import: undefined;
  Insights: undefined;
  Alerts: { listName?: AlertListName } | undefined;
  NewAlertRule: undefined;
  /** The rule of the vault item `itemId`, or else of a watch on the selection. */
  AlertRule: CatalogSelection & { itemId?: string };
  Paywall: { reason?: PaywallReason } | undefined;
  SharePull: { itemId?: string } | undefined;
  FindCollectors: undefined;
  Profile: { handle: string };
  MyProfile: undefined;
  EditProfile: undefined;
  CollectorList: { listName: CollectorListName };
  Settings: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;
