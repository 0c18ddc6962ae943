import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { collectAlerts, registerDevice } from '../store/alertThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/rootReducer';
import { createSingleFlightThunk } from '../store/singleFlight';
import { useBackgroundRetry } from './useBackgroundRetry';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';

function useDeviceRegistration(): void {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  useEffect(() => {
    if (isOnline) {
      // Collecting alerts does not depend on it, so a failure waits for the next start or reconnect.
      dispatch(registerDevice()).catch(() => undefined);
    }
  }, [isOnline, dispatch]);
}

function useNotificationTaps(): void {
  const { push } = useServices();
  const linkTo = useLinkTo();
  const openPath = useEffectEvent((path: string | null) => {
    if (path) {
      linkTo(path);
    }
  });
  useEffect(() => {
    void push.getLaunchPath().then(path => openPath(path));
    return push.subscribeToTaps(path => openPath(path));
  }, [push]);
}

/** Shows due alerts at start, on foreground and at least once a minute, and opens a tapped one. */
export function useAlertNotifications(): void {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const collectDueAlerts = useMemo(
    () => createSingleFlightThunk(() => collectAlerts(t, formatter)),
    [t, formatter],
  );
  useBackgroundRetry(true, collectDueAlerts);
  useDeviceRegistration();
  useNotificationTaps();
}
