import type {ServerEvents} from '@replywren/contract';
import {io, type Socket} from 'socket.io-client';
import type {Realtime} from '../../types/services';

export const createRealtime = (apiUrl: string): Realtime => ({
  listen: (token, listeners) => {
    const socket: Socket<ServerEvents> = io(apiUrl, {
      auth: {token},
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
    });
    socket.on('connect', listeners.connect);
    socket.on('reply:event', listeners['reply:event']);
    socket.on('account:status', listeners['account:status']);
    return () => {
      socket.disconnect();
    };
  },
});
