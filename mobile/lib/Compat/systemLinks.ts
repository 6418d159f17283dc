import {Linking} from 'react-native';
import type {SystemLinks} from '../../types/services';

// The system repeats the launch link for as long as the app runs.
let launchLinkReported = false;

export const systemLinks: SystemLinks = {
  openLogin: url => Linking.openURL(url),
  openPage: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  onLink: listener => {
    if (!launchLinkReported) {
      launchLinkReported = true;
      Linking.getInitialURL().then(url => url && listener(url));
    }
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
