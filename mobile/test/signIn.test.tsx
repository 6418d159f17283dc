import {screen, waitFor} from '@testing-library/react-native';
import {aUser, press, refusal, renderApp, type Routes, type} from './support';

const routes: Routes = {
  'POST /auth/code': () => undefined,
  'POST /auth/session': ({body}) =>
    body.code === '123456'
      ? {token: 'fresh-token', user: aUser()}
      : refusal('wrong_code'),
};

const askForCode = async () => {
  await type('Email', ' Ana@Example.com ');
  await press('Sign in');
};

test('a pasted code signs a new seller in, on Accounts', async () => {
  const {server, sessionStore} = await renderApp({
    signedIn: false,
    accounts: [],
    routes,
  });
  await askForCode();
  await type('Code', '123 456');

  expect(await screen.findByText('Connect an account to start')).toBeVisible();
  expect(server.callsTo('POST /auth/code')[0].body).toEqual({
    email: 'ana@example.com',
    language: 'en',
  });
  expect(sessionStore.token).toBe('fresh-token');
  expect(server.callsTo('GET /me')[0].authorization).toBe('Bearer fresh-token');
});

test('a seller with an account lands on Automations', async () => {
  await renderApp({signedIn: false, routes});
  await askForCode();
  await type('Code', '123456');

  expect(await screen.findByText('No automations yet')).toBeVisible();
});

test('a bad address is refused beside its field, and nothing is sent', async () => {
  const {server} = await renderApp({signedIn: false, routes});
  await type('Email', 'ana@example');
  await press('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Enter an address/,
  );
  expect(server.callsTo('POST /auth/code')).toEqual([]);
});

test('a wrong code spends one try, and a new code can be sent', async () => {
  const {server} = await renderApp({signedIn: false, routes});
  await askForCode();
  await type('Code', '000000');
  await screen.findByText('That code is wrong or has expired.');
  await type('Code', '000000 ');
  await press('Send a new code');

  await waitFor(() =>
    expect(screen.getByLabelText('Code')).toHaveDisplayValue(''),
  );
  expect(server.callsTo('POST /auth/code')).toHaveLength(2);
  expect(server.callsTo('POST /auth/session')).toHaveLength(1);
});

test('the legal pages open before signing in', async () => {
  const {links, server} = await renderApp({signedIn: false});
  await press('Privacy policy', 'link');

  expect(links.openPage).toHaveBeenCalledWith(`${server.url}/privacy`);
});
