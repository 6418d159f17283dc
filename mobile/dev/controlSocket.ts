import {
  CONTROL_SOCKET_PATH,
  type ControlEvents,
} from '@replywren/contract/dev/playground';
import {io, type Socket} from 'socket.io-client';

/** With a push token it hears that device's pushes; without, the scene. */
export const connectToControl = (
  origin: string,
  pushToken?: string,
): Socket<ControlEvents> =>
  io(origin, {
    path: CONTROL_SOCKET_PATH,
    transports: ['websocket'],
    auth: {pushToken},
  });
