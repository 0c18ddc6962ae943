import type { FC } from 'react';
import { useAlertNotifications } from '../hooks/useAlertNotifications';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { usePolling } from '../hooks/usePolling';
import { useScanQueue } from '../hooks/useScanQueue';
import { useVaultSync } from '../hooks/useVaultSync';

/** Runs the hooks that must stay active on every screen while the user is signed in. */
const BackgroundTasks: FC = () => {
  usePolling();
  useVaultSync();
  useScanQueue();
  useLanguageSync();
  useEntitlementSync();
  useAlertNotifications();
  return null;
};

export default BackgroundTasks;
