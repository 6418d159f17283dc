import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {anAccount, openTab, page, press, refusal, renderApp} from './support';

const studio = anAccount({
  id: 'account-2',
  platform: 'facebook',
  externalId: '501',
  name: 'Ana Studio',
});
const outlet = {externalId: '502', name: 'Ana Outlet', pictureUrl: null};

test('a login with one account connects without a picker', async () => {
  const {server, links} = await renderApp({
    accounts: [],
    routes: {
      'POST /connections': ({body}) => ({
        authorizeUrl: `https://login.example/${body.platform}`,
      }),
      'GET /connections/t-1': () => page([anAccount()]),
      'POST /connections/t-1': () =>
        page((server.data.accounts = [anAccount()])),
    },
  });
  await press('Connect Instagram');
  await waitFor(() =>
    expect(links.openLogin).toHaveBeenCalledWith(
      'https://login.example/instagram',
    ),
  );
  await links.arrive('replywren://connected?ticket=t-1#_=_');

  expect(await screen.findByText('@ana.ceramics')).toBeVisible();
  expect(server.callsTo('POST /connections/t-1')).toMatchObject([
    {body: {externalIds: ['1784']}},
  ]);
});

test('a link that starts the app opens the Page picker', async () => {
  const {server} = await renderApp({
    launchLink: 'replywren://connected?ticket=t-2',
    routes: {
      'GET /connections/t-2': () => page([studio, outlet]),
      'POST /connections/t-2': () => page([studio]),
    },
  });
  expect(await screen.findByRole('button', {name: 'Connect'})).toBeDisabled();
  await press('Ana Studio', 'checkbox');
  await press('Connect');

  await screen.findByText('Account connected.');
  expect(server.callsTo('POST /connections/t-2')).toMatchObject([
    {body: {externalIds: ['501']}},
  ]);
});

test.each([
  ['error=access_denied', /login was cancelled/],
  ['error=missing_permissions', /leave every permission on/],
  ['error=something_new', /didn't finish the login/],
  ['ticket=spent', /expired or was already used/],
  ['ticket=taken', /connected to another Replywren user/],
])('a login that returns with %s says why', async (query, reason) => {
  await renderApp({
    launchLink: `replywren://connected?${query}`,
    routes: {
      'GET /connections/taken': () => page([outlet]),
      'POST /connections/taken': () => refusal('account_taken'),
    },
  });

  expect(await screen.findByText(reason)).toBeVisible();
});

test('only the platforms that the server offers can be connected', async () => {
  await renderApp({
    accounts: [],
    routes: {'GET /about': () => ({platforms: ['facebook']})},
  });

  await screen.findByText('Connect Facebook Page');
  await waitFor(() =>
    expect(screen.queryByText('Connect Instagram')).not.toBeOnTheScreen(),
  );
});

test('an account that stops working leads from the home tab to Reconnect', async () => {
  const {server, realtime, links} = await renderApp({
    routes: {
      'POST /connections': () => ({authorizeUrl: 'https://login.example'}),
    },
  });
  await screen.findByText('No automations yet');
  server.data.accounts = [anAccount({status: 'needs_reconnect'})];
  await realtime.emit('account:status', server.data.accounts[0]);
  await press('Fix it');
  await press('Reconnect @ana.ceramics');

  expect(screen.getByText('Needs reconnect')).toBeVisible();
  await waitFor(() => expect(links.openLogin).toHaveBeenCalled());
});

test('a reconnected account offers to resume its automations', async () => {
  const {server} = await renderApp({
    accounts: [anAccount({resumableAutomations: 2})],
    routes: {
      'POST /accounts/account-1/resume': () =>
        (server.data.accounts[0] = anAccount()),
    },
  });
  await openTab('Accounts');
  await press('Resume them');

  await waitFor(() =>
    expect(
      screen.queryByText(/2 automations were paused/),
    ).not.toBeOnTheScreen(),
  );
});

test('an account-wide problem shows its fix, and text-only can be switched back', async () => {
  const {server} = await renderApp({
    accounts: [anAccount({problem: 'messages_off', textOnly: true})],
    routes: {
      'PATCH /accounts/account-1': ({body}) =>
        Object.assign(server.data.accounts[0], body),
    },
  });
  await openTab('Accounts');
  fireEvent(
    await screen.findByLabelText('Send links as text'),
    'valueChange',
    false,
  );

  expect(screen.getByText(/Allow access to messages/)).toBeVisible();
  await waitFor(() => expect(server.data.accounts[0].textOnly).toBe(false));
});

test('disconnecting asks first, and shows a failure in the dialog', async () => {
  const route = 'DELETE /accounts/account-1';
  const {server} = await renderApp({
    routes: {[route]: () => refusal('internal')},
  });
  await openTab('Accounts');
  await press('Disconnect @ana.ceramics');
  expect(server.callsTo(route)).toEqual([]);

  await press('Disconnect');
  await screen.findByText('Something went wrong on our side.');

  server.routes[route] = () => {
    server.data.accounts = [];
  };
  await press('Disconnect');
  expect(await screen.findByText('Connect an account to start')).toBeVisible();
});
