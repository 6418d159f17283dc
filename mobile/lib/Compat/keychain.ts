import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SessionStore} from '../../types/services';

const service = 'app.replywren.session';

export const keychainSessionStore: SessionStore = {
  read: async () => {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
  },
  write: async token => {
    await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  clear: async () => {
    await resetGenericPassword({service});
  },
};
