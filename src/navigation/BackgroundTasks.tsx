import type { FC } from 'react';
import { useAlertNotifications } from '../hooks/useAlertNotifications';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useScanQueue } from '../hooks/useScanQueue';
import { useVaultSync } from '../hooks/useVaultSync';
import { useGetAccountQuery } from '../store/accountApi';

/** Runs the hooks that must stay active on every screen while the user is signed in. */
const BackgroundTasks: FC = () => {
  // An invalidated query with no subscriber is evicted, and would be missing offline.
  useGetAccountQuery();
  useVaultSync();
  useScanQueue();
  useLanguageSync();
  useEntitlementSync();
  useAlertNotifications();
  return null;
};

export default BackgroundTasks;
