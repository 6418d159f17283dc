import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  anAutomation,
  aUser,
  createPush,
  NO_ANSWER,
  openTab,
  press,
  renderApp,
  type,
} from './support';

const REGISTER = 'PUT /me/push-token';

test('"notify me" asks for permission, and the push token is registered', async () => {
  const {server} = await renderApp({
    automations: [anAutomation({notify: true})],
    services: {push: createPush('granted')},
    routes: {[REGISTER]: () => undefined},
  });
  await openTab('Settings');

  await screen.findByText('Notifications on');
  await waitFor(() =>
    expect(server.callsTo(REGISTER)).toMatchObject([
      {body: {pushToken: 'push-token'}},
    ]),
  );
});

test('a late reading of the permission does not undo the answer', async () => {
  let read = (_permission: 'undecided') => {};
  const {server} = await renderApp({
    automations: [anAutomation({notify: true})],
    services: {
      push: {
        ...createPush('granted'),
        getPermission: () => new Promise(resolve => (read = resolve)),
      },
    },
    routes: {[REGISTER]: () => read('undecided')},
  });
  await waitFor(() => expect(server.callsTo(REGISTER)).toHaveLength(1));
  await openTab('Settings');

  expect(await screen.findByText('Notifications on')).toBeVisible();
});

test("once permission is denied, the row leads to the system's settings", async () => {
  const push = createPush('denied');
  const {links, server} = await renderApp({services: {push}});
  await screen.findByText('No automations yet');
  expect(push.requestPermission).not.toHaveBeenCalled();

  await openTab('Settings');
  await press(/Notifications off/);
  await press(/Turn on in your phone's settings/);

  await waitFor(() => expect(links.openSettings).toHaveBeenCalledTimes(1));
  expect(server.callsTo(REGISTER)).toEqual([]);
});

test('a plan with no cap shows only what was sent', async () => {
  await renderApp({
    me: aUser({tier: 'unlimited', repliesLimit: null, repliesUsed: 4200}),
  });
  await openTab('Settings');

  expect(
    await screen.findByText('Unlimited · 4,200 replies sent'),
  ).toBeVisible();
});

test.each([
  ['answers', undefined],
  ['cannot be reached', NO_ANSWER],
])('signing out forgets the session when the server %s', async (_, answer) => {
  const {sessionStore, server} = await renderApp({
    routes: {'DELETE /auth/session': () => answer},
  });
  await openTab('Settings');
  await press(/Sign out/);

  await screen.findByRole('button', {name: 'Sign in'});
  expect(sessionStore.token).toBeNull();
  expect(server.callsTo('DELETE /auth/session')).toHaveLength(1);
});

describe('signing out of a phone that gets pushes, with the server out of reach', () => {
  const trySigningOut = async () => {
    const app = await renderApp({
      automations: [anAutomation({notify: true})],
      services: {push: createPush('granted')},
      routes: {
        [REGISTER]: () => undefined,
        'DELETE /auth/session': () => NO_ANSWER,
      },
    });
    await openTab('Settings');
    await screen.findByText('Notifications on');
    await press(/Sign out/);
    await screen.findByText(/keeps getting your notifications/);
    return app;
  };

  test('keeps the session until the server has been told', async () => {
    const {sessionStore, server} = await trySigningOut();
    await press('Stay signed in');
    expect(sessionStore.token).toBe('session-token');

    server.routes['DELETE /auth/session'] = () => undefined;
    await press(/ana@example.com/);

    await screen.findByRole('button', {name: 'Sign in'});
    expect(server.callsTo('DELETE /auth/session')).toHaveLength(2);
  });

  test('forgets it if the seller insists', async () => {
    const {sessionStore} = await trySigningOut();
    await press('Sign out anyway');

    await screen.findByRole('button', {name: 'Sign in'});
    expect(sessionStore.token).toBeNull();
  });
});

test('deleting the account takes the typed word', async () => {
  const {server, sessionStore} = await renderApp({
    routes: {'DELETE /me': () => undefined},
  });
  await openTab('Settings');
  await press('Delete account');
  await type('Type DELETE to confirm', 'DELET');
  expect(screen.getByText(/Apps and websites/)).toBeVisible();
  expect(screen.getByLabelText('Delete account')).toBeDisabled();

  await type('Type DELETE to confirm', 'DELETE');
  fireEvent.press(screen.getByLabelText('Delete account'));

  await screen.findByText('Your account was deleted.');
  expect(server.callsTo('DELETE /me')).toHaveLength(1);
  expect(sessionStore.token).toBeNull();
});
