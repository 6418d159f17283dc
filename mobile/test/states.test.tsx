import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {
  anAutomation,
  anEvent,
  aUser,
  openTab,
  page,
  press,
  refusal,
  renderApp,
  type,
} from './support';

const offlineCopy = async () => {
  const storage = createAsyncStorage('offline-copy');
  return Object.values(
    await storage.getMany(await storage.getAllKeys()),
  ).join();
};

const untilSaved = (text: string) =>
  waitFor(async () => expect(await offlineCopy()).toContain(text));

test('a cold start with no server shows the saved copy, read-only, until it is back', async () => {
  const {server, relaunch} = await renderApp({
    automations: [anAutomation()],
    events: [anEvent(1)],
  });
  await openTab('Activity');
  await untilSaved('buyer1');
  server.setReachable(false);
  relaunch();

  await screen.findByText('Offline');
  expect(screen.getByLabelText('Active: Mug price')).toHaveProp(
    'disabled',
    true,
  );
  expect(screen.getByLabelText('New automation')).toBeDisabled();
  await openTab('Activity');
  await press(/@buyer1/);
  expect(await screen.findByText('It is $28.')).toBeVisible();
  await press('Close');

  server.data.events.unshift(anEvent(2));
  server.setReachable(true);
  await screen.findByText('@buyer2');
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

test('offline with nothing saved, a list says so and loads once the server is back', async () => {
  const {server} = await renderApp({automations: [anAutomation()]});
  server.setReachable(false);

  expect(await screen.findByText('Nothing saved to show')).toBeVisible();
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByLabelText('New automation')).toBeDisabled();

  server.setReachable(true);
  expect(await screen.findByText('Mug price')).toBeVisible();
});

test('a search that finds nobody offers to clear it', async () => {
  await renderApp({
    routes: {
      'GET /events': ({query}) => page(query.search ? [] : [anEvent(1)]),
    },
  });
  await openTab('Activity');
  await type('Search by name', 'zed');

  expect(await screen.findByText('No replies match')).toBeVisible();
  await press('Clear filters');

  expect(await screen.findByText('@buyer1')).toBeVisible();
  expect(screen.getByLabelText('Search by name')).toHaveDisplayValue('');
});

test('the saved copy holds only the first page of the log', async () => {
  const {realtime} = await renderApp({
    routes: {
      'GET /events': ({query}) =>
        query.cursor ? page([anEvent(1)]) : page([anEvent(2)], '7'),
    },
  });
  await openTab('Activity');
  await screen.findByText('@buyer1');
  await realtime.emit('reply:event', anEvent(3));

  await untilSaved('buyer3');
  expect(await offlineCopy()).not.toContain('buyer1');
});

test('a failed list offers to try again', async () => {
  const {server} = await renderApp({
    routes: {'GET /automations': () => refusal('unavailable')},
  });
  await screen.findByText('Replywren is unavailable right now.');
  server.routes['GET /automations'] = () => page([anAutomation()]);
  await press('Try again');

  expect(await screen.findByText('Mug price')).toBeVisible();
});

test('a slow server gets a spinner for 15 s, then a retry row', async () => {
  const started = Date.now();
  await renderApp({routes: {'GET /automations': () => new Promise(() => {})}});
  await screen.findByLabelText('Loading');

  await screen.findByText(
    'This is taking longer than usual.',
    {},
    {timeout: 30_000, interval: 500},
  );
  expect(Date.now() - started).toBeGreaterThanOrEqual(15_000);
  expect(screen.getByLabelText('Try again')).toBeEnabled();
});

test('a 401 returns to Welcome, and leaves nothing on the phone', async () => {
  const {server, realtime, sessionStore} = await renderApp({
    automations: [anAutomation()],
  });
  await untilSaved('Mug price');
  server.routes['GET /me'] = () => refusal('unauthorized');
  await realtime.reconnect();

  await screen.findByRole('button', {name: 'Sign in'});
  await screen.findByText('You were signed out. Sign in again.');
  // Outlasts a throttled write of the old cache.
  await new Promise(resolve => setTimeout(resolve, 1500));
  expect(sessionStore.token).toBeNull();
  expect(await offlineCopy()).not.toContain('Mug price');
});

test.each([
  ['es-MX', 'es', 'Actividad', 'Esta persona no acepta mensajes', 'hace 2 min'],
  [
    'pt-PT',
    'pt-BR',
    'Atividade',
    'Esta pessoa não aceita mensagens',
    'há 2 min',
  ],
])(
  'a phone in %s reads %s, and tells the server',
  async (locale, language, tab, reason, time) => {
    const {server} = await renderApp({
      services: {locale},
      events: [anEvent(1, {status: 'failed', failureCode: 'blocked'})],
      routes: {'PATCH /me': ({body}) => aUser(body)},
    });
    await openTab(tab);

    expect(await screen.findByText(reason)).toBeVisible();
    expect(screen.getByText(time)).toBeVisible();
    await waitFor(() =>
      expect(server.callsTo('PATCH /me')).toMatchObject([{body: {language}}]),
    );
  },
);
