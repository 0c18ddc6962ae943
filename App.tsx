import type { FC } from 'react';
import AppProviders from './src/components/AppProviders';
import RootNavigation from './src/navigation/RootNavigation';
import type { Services } from './src/services/Services';

interface AppProps {
  services: Services;
}

const App: FC<AppProps> = ({ services }) => (
  <AppProviders services={services}>
    <RootNavigation />
  </AppProviders>
);

export default App;
