import {API_URL} from '@env';
import {API_PATH, DEFAULT_PORT} from '@replywren/contract/dev/playground';
import {AppRegistry, DevSettings, Platform} from 'react-native';
import {name} from '../app.json';
import {App} from '../components/App/App';
import {createRealtime} from '../lib/Apis/socket';
import {keychainSessionStore} from '../lib/Compat/keychain';
import {deviceLocale} from '../lib/Compat/locale';
import {createDeviceNotifications} from '../lib/Compat/notifee';
import {systemLinks} from '../lib/Compat/systemLinks';
import {BILLING_OUTCOMES, createLocalBilling} from './localBilling';
import {createLocalPush} from './localPush';

// Here API_URL is the address that `npm run dev` prints.
const playgroundUrl = API_URL || `http://127.0.0.1:${DEFAULT_PORT}`;

let billingOutcome = 'succeed';
for (const outcome of BILLING_OUTCOMES) {
  DevSettings.addMenuItem(`Make purchases ${outcome}`, () => {
    billingOutcome = outcome;
  });
}

/** @type {import('../types/services').AppServices} */
const services = {
  apiUrl: playgroundUrl + API_PATH,
  locale: deviceLocale(),
  sessionStore: keychainSessionStore,
  links: systemLinks,
  realtime: createRealtime(playgroundUrl),
  billing: createLocalBilling(() => billingOutcome),
  push: createLocalPush(
    playgroundUrl,
    `local:${Platform.OS}`,
    createDeviceNotifications(),
  ),
  modalPresentation: 'fullScreenModal',
};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
