import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { PermissionStatus } from '../../services/PermissionStatus';

/** Asks for the camera once, and checks again on each return to the screen or from the settings. */
export function useCameraPermission(): PermissionStatus {
  const { camera } = useServices();
  const [permission, setPermission] =
    useState<PermissionStatus>('undetermined');
  // The system's dialog changes the app state itself, which must not open a second dialog.
  const requestRef = useRef<Promise<PermissionStatus> | null>(null);

  useFocusEffect(
    useCallback(() => {
      async function checkPermission(): Promise<void> {
        let status = await camera.getPermission();
        if (status === 'undetermined') {
          requestRef.current ??= camera.requestPermission();
          status = await requestRef.current;
        }
        setPermission(status === 'granted' ? 'granted' : 'denied');
      }

      void checkPermission();
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          void checkPermission();
        }
      });
      return () => subscription.remove();
    }, [camera]),
  );

  return permission;
}
