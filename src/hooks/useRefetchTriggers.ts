import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../store/hooks';
import { refetchActiveQueries } from '../store/refetchThunks';
import { useServices } from './useServices';

/** Tells the query cache when the app returns to the foreground or the network returns. */
export function useRefetchTriggers(): void {
  const dispatch = useAppDispatch();
  const { device } = useServices();

  useEffect(
    () =>
      setupListeners(
        dispatch,
        (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
          const appStateSubscription = AppState.addEventListener(
            'change',
            state =>
              state === 'active'
                ? dispatch(refetchActiveQueries(onFocus()))
                : dispatch(onFocusLost()),
          );
          const unsubscribeFromConnectivity = device.subscribeToConnectivity(
            isOnline =>
              isOnline
                ? dispatch(refetchActiveQueries(onOnline()))
                : dispatch(onOffline()),
          );
          return () => {
            appStateSubscription.remove();
            unsubscribeFromConnectivity();
          };
        },
      ),
    [dispatch, device],
  );
}
