import type {PushMessage} from '@replywren/contract';
import type {PushSender} from '../types/adapters';
import {createJournal, type Journal} from './journal';

export interface Push {
  pushToken: string;
  message: PushMessage;
}

export interface PushRelay extends PushSender {
  pushes: readonly Push[];
  subscribe: Journal<Push>['subscribe'];
}

/** Takes a push service's place: it keeps each push and tells its listeners. */
export const createPushRelay = (): PushRelay => {
  const {entries: pushes, record, subscribe} = createJournal<Push>();
  return {
    pushes,
    subscribe,
    send: async (pushToken, message) => record({pushToken, message}),
  };
};
