import type {SessionStore, SystemLinks} from '../../../types/services';
import {phoneState} from '../phoneState';

export const browserSessionStore: SessionStore = {
  read: async () => phoneState.sessionToken.get() || null,
  write: async token => phoneState.sessionToken.set(token),
  clear: async () => phoneState.sessionToken.set(''),
};

export const browserLinks: SystemLinks = {
  openLogin: async url => location.assign(url),

  async openPage(url) {
    window.open(url, '_blank', 'noopener');
  },

  /** The playground's Phone tab stands in for the system's settings. */
  async openSettings() {
    window.parent.location.hash = 'phone';
  },

  /** A login returns by loading this page anew, with its result as the query. */
  onLink(listener) {
    const timer = setTimeout(() => {
      const {href, pathname, search} = location;
      if (search !== '') {
        history.replaceState(null, '', pathname);
        listener(href);
      }
    });
    return () => clearTimeout(timer);
  },
};
