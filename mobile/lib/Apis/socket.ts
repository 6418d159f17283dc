import type {ServerEvents} from '@replywren/contract';
import type {Socket} from 'socket.io-client';
import type {Realtime} from '../../types/services';

export const createRealtime = (apiUrl: string): Realtime => ({
  listen: (token, listeners) => {
    // Loaded here, so that the first screen does not wait for it.
    const opening = import('socket.io-client').then(({io}) => {
      const socket: Socket<ServerEvents> = io(apiUrl, {
        auth: {token},
        transports: ['websocket', 'polling'],
        tryAllTransports: true,
      });
      return socket
        .on('connect', listeners.connect)
        .on('reply:event', listeners['reply:event'])
        .on('account:status', listeners['account:status']);
    });
    return () => {
      opening.then(socket => socket.disconnect());
    };
  },
});
