import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../src/hooks/useServices';
import { createI18n } from '../../src/i18n/createI18n';
import Paywall from '../../src/screens/paywall/Paywall';
import { createStore } from '../../src/store/createStore';
import { createMemoryServices } from '../support/memoryServices';
import { API_URL, mockServer } from '../support/mockServer';

const RESPONSES_BY_URL: Record<string, object> = {
  '/me': { plan: 'free' },
  '/plans': {
    free: { scansPerDay: 20, vaultUnits: 300, features: [] },
    pro: { scansPerDay: null, vaultUnits: 20_000, features: ['alerts'] },
  },
};

const Stack = createNativeStackNavigator();

jest.useFakeTimers();

test('without a billing service the Paywall compares the plans and offers no purchase', async () => {
  mockServer(({ url }) => ({ status: 200, data: RESPONSES_BY_URL[url!] }));
  const services = { ...createMemoryServices(API_URL), Gradient: () => null };

  render(
    <ServicesContext value={services}>
      <I18nextProvider i18n={createI18n(['en-GB'])}>
        <Provider store={await createStore(services)}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Paywall" component={Paywall} />
            </Stack.Navigator>
          </NavigationContainer>
        </Provider>
      </I18nextProvider>
    </ServicesContext>,
  );

  expect(await screen.findByText('Unlimited')).toBeOnTheScreen();
  expect(
    screen.getByText('Pro can’t be bought in this build of the app.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Subscribe to Pro')).toBeNull();
});
