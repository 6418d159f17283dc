import {useDeviceSync} from '../../lib/Hooks/useDeviceSync';

/** On its own, so that the data it watches does not redraw the tabs. */
export const DeviceSync = (): null => {
  useDeviceSync();
  return null;
};
