import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import {onlineManager, timeoutManager} from '@tanstack/react-query';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../components/App/App';
import type {AppServices} from '../../types/services';
import {createLinks, createLocalEmitter, createSessionStore} from './device';
import {type Data, type Routes, startTestServer} from './testServer';

interface Setting extends Partial<Data> {
  routes?: Routes;
  services?: Partial<AppServices>;
  signedIn?: boolean;
  launchLink?: string;
}

const servers: {stop(): void}[] = [];

// The cache's five-minute clean-up timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(() => {
  // Answers come over a real socket, at moments that no `act` can enclose.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});

afterEach(() => {
  servers.splice(0).forEach(server => server.stop());
});

/** Starts the whole app, signed in with one Instagram account unless told otherwise. */
export const renderApp = async ({
  routes = {},
  services: handedIn,
  signedIn = true,
  launchLink,
  ...data
}: Setting = {}) => {
  const server = await startTestServer(data, routes);
  servers.push(server);
  clearAllMockStorages();
  onlineManager.setOnline(true);

  const device = {
    sessionStore: createSessionStore(signedIn ? 'session-token' : null),
    links: createLinks(launchLink),
    realtime: createLocalEmitter(),
  };
  const services: AppServices = {
    ...device,
    apiUrl: server.url,
    locale: 'en-US',
    billing: null,
    push: null,
    modalPresentation: 'fullScreenModal',
    ...handedIn,
  };
  render(<App services={services} />);

  const relaunch = () => {
    screen.unmount();
    render(<App services={services} />);
  };
  return {...device, server, relaunch};
};

export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const openTab = (name: string) => press(new RegExp(`^${name}, tab`));
