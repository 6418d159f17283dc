import {API_URL} from '@env';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './components/App/App';
import {createRealtime} from './lib/Apis/socket';
import {keychainSessionStore} from './lib/Compat/keychain';
import {deviceLocale} from './lib/Compat/locale';
import {systemLinks} from './lib/Compat/systemLinks';

if (!API_URL) {
  throw new Error('Set API_URL in mobile/.env, then bundle with --reset-cache');
}

/** @type {import('./types/services').AppServices} */
const services = {
  apiUrl: API_URL,
  locale: deviceLocale(),
  sessionStore: keychainSessionStore,
  links: systemLinks,
  realtime: createRealtime(API_URL),
  billing: null,
  push: null,
  modalPresentation: 'fullScreenModal',
};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
