import {API_PATH} from '@replywren/contract/dev/playground';
import {App} from '../../../components/App/App';
import {createRealtime} from '../../../lib/Apis/socket';
import type {AppServices} from '../../../types/services';
import {createLocalBilling} from '../../localBilling';
import {createLocalPush} from '../../localPush';
import {mount} from '../mount';
import {phoneState} from '../phoneState';
import {adoptTheme} from '../themeSheet';
import {createBannerNotifications} from './bannerNotifications';
import {browserLinks, browserSessionStore} from './browserAdapters';
import './phone.css';

adoptTheme();
// Mounted before the notifications, so that a banner lies over the app.
const root = mount('app');

const services: AppServices = {
  apiUrl: location.origin + API_PATH,
  locale: phoneState.locale.get(),
  sessionStore: browserSessionStore,
  links: browserLinks,
  realtime: createRealtime(location.origin),
  billing: createLocalBilling(phoneState.billingOutcome.get),
  push: createLocalPush(
    location.origin,
    'local:browser',
    createBannerNotifications(),
  ),
  modalPresentation: 'transparentModal',
};

document.documentElement.lang = services.locale;
root.render(<App services={services} />);
