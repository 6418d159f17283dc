import type {PushMessage} from '@replywren/contract';
import {act} from '@testing-library/react-native';
import {EventEmitter} from 'node:events';
import type {
  PushPermission,
  Realtime,
  RealtimeListeners,
} from '../../types/services';

/** One kind of event that a test sends to whatever part of the app listens. */
const createSignal = <Value>() => {
  const emitter = new EventEmitter();
  return {
    listen: (listener: (value: Value) => void) => {
      emitter.on('signal', listener);
      return () => {
        emitter.off('signal', listener);
      };
    },
    send: (value: Value) =>
      act(async () => {
        emitter.emit('signal', value);
      }),
  };
};

export const createLocalEmitter = () => {
  const signal = createSignal<(listeners: RealtimeListeners) => void>();
  const realtime: Realtime = {
    listen: (_token, listeners) => signal.listen(deliver => deliver(listeners)),
  };
  return {
    ...realtime,
    reconnect: () => signal.send(listeners => listeners.connect()),
    emit: <Name extends 'reply:event' | 'account:status'>(
      name: Name,
      ...records: Parameters<RealtimeListeners[Name]>[0][]
    ) =>
      signal.send(listeners =>
        records.forEach(record => listeners[name](record as never)),
      ),
  };
};

export const createSessionStore = (token: string | null) => ({
  token,
  async read() {
    return this.token;
  },
  async write(next: string) {
    this.token = next;
  },
  async clear() {
    this.token = null;
  },
});

export const createLinks = (launchLink?: string) => {
  const signal = createSignal<string>();
  return {
    openLogin: jest.fn(async (_url: string) => {}),
    openPage: jest.fn(async (_url: string) => {}),
    openSettings: jest.fn(async () => {}),
    onLink: (listener: (url: string) => void) => {
      if (launchLink) {
        listener(launchLink);
      }
      return signal.listen(listener);
    },
    arrive: signal.send,
  };
};

/** Undecided at first, and `answer` once the app has asked. */
export const createPush = (answer: PushPermission) => {
  const signal = createSignal<PushMessage>();
  let permission: PushPermission = 'undecided';
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = answer)),
    getToken: async () => 'push-token',
    onNotification: signal.listen,
    tap: (target: PushMessage['target']) =>
      signal.send({title: '', body: '', target}),
  };
};
