// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/native/createNativeServices';

// Babel inlines the setting, and refuses a release build without an https address.
const services = createNativeServices(
  process.env.FOILWORTH_API_URL || 'http://localhost:3000',
);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
