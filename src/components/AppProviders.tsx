import { type FC, type PropsWithChildren, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from '../hooks/useServices';
import { createI18n } from '../i18n/createI18n';
import type { Services } from '../services/Services';
import { ColorSchemeContext, DARK_COLORS, LIGHT_COLORS } from '../theme';
import StoreProvider from './StoreProvider';
import ToastProvider from './ToastProvider';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
}

const AppProviders: FC<AppProvidersProps> = ({ services, children }) => {
  const isDark = useColorScheme() === 'dark';
  const [i18n] = useState(() => createI18n(services.device.getLocales()));
  const { background: backgroundColor } = isDark ? DARK_COLORS : LIGHT_COLORS;
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider style={{ backgroundColor }}>
        <ServicesContext value={services}>
          <ColorSchemeContext value={isDark ? 'dark' : 'light'}>
            <I18nextProvider i18n={i18n}>
              <StoreProvider>
                <ToastProvider>{children}</ToastProvider>
              </StoreProvider>
            </I18nextProvider>
          </ColorSchemeContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default AppProviders;
