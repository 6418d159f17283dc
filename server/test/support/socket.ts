import type {ConnectedAccount, ReplyEvent} from '@replywren/contract';
import {io} from 'socket.io-client';
import {onTestEnd} from './cleanup';

/** Connects as the app does and collects what arrives. Rejects when refused. */
export const listen = async (url: string, token: unknown) => {
  const socket = io(url, {
    auth: {token},
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestEnd(() => socket.close());
  const events: ReplyEvent[] = [];
  const accounts: ConnectedAccount[] = [];
  socket.on('reply:event', event => events.push(event));
  socket.on('account:status', account => accounts.push(account));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return {socket, events, accounts};
};
