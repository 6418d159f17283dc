import {fireEvent, screen} from '@testing-library/react-native';
import {
  anAutomation,
  anEvent,
  aUser,
  page,
  press,
  refusal,
  renderApp,
} from './support';

const PATCH = 'PATCH /automations/automation-1';
const findToggle = () => screen.findByLabelText('Active: Mug price');

test('a card shows the words, account, posts and count', async () => {
  await renderApp({
    automations: [
      anAutomation({
        scope: 'selected',
        postIds: ['1', '2'],
        repliesThisMonth: 1284,
      }),
    ],
  });

  for (const text of [
    'price',
    '@ana.ceramics',
    '2 posts',
    'Active',
    '1,284 replies this month',
  ]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

test('pausing shows at once, and goes back with a reason when it fails', async () => {
  let refuse = () => {};
  const answer = new Promise(
    resolve => (refuse = () => resolve(refusal('internal'))),
  );
  const {server} = await renderApp({
    automations: [anAutomation()],
    routes: {[PATCH]: () => answer},
  });
  fireEvent(await findToggle(), 'valueChange', false);
  await screen.findByText('Paused');
  refuse();

  await screen.findByText('Something went wrong on our side.');
  expect(await screen.findByText('Active')).toBeVisible();
  expect(server.callsTo(PATCH)).toMatchObject([{body: {active: false}}]);
});

test("a disconnected account's automation cannot be switched on", async () => {
  await renderApp({
    automations: [anAutomation({accountId: 'gone', active: false})],
  });

  await screen.findByText('Account disconnected');
  expect(await findToggle()).toHaveProp('disabled', true);
});

test.each([
  [80, '80 of 100 replies used'],
  [100, 'Monthly limit reached'],
])('at %i replies a banner leads to Plan', async (repliesUsed, title) => {
  await renderApp({me: aUser({repliesUsed})});
  await screen.findByText(title);
  await press('See plans');

  expect(await screen.findByText('Free plan · Resets on Feb 7')).toBeVisible();
});

test('a backlog says how many wait, and about how long', async () => {
  await renderApp({
    me: aUser({repliesUsed: 79}),
    routes: {
      'GET /backlog': () =>
        page([{accountId: 'account-1', waiting: 1250, minutesLeft: 100}]),
    },
  });

  expect(await screen.findByText('1,250 waiting, about 2 h')).toBeVisible();
  expect(screen.queryByText('See plans')).not.toBeOnTheScreen();
});

describe('the waiting list', () => {
  const missed = [2, 1].map(serial =>
    anEvent(serial, {status: 'skipped', failureCode: 'limit_reached'}),
  );
  const RELEASE = 'POST /waiting-list/release';

  test('answers people only when asked to', async () => {
    let waiting = missed;
    const {server} = await renderApp({
      routes: {
        'GET /waiting-list': () => ({
          ...page(waiting),
          total: waiting.length,
          releasable: waiting.length,
        }),
        [RELEASE]: () => {
          waiting = [];
          return {released: 2};
        },
      },
    });
    await press('Open waiting list');
    expect(await screen.findAllByText('3 days left')).toHaveLength(2);
    expect(server.callsTo(RELEASE)).toEqual([]);

    await press('Answer 2 people now');
    expect(await screen.findByText('Nobody is waiting')).toBeVisible();
  });

  test('leads to the fix while nobody can be answered', async () => {
    await renderApp({
      routes: {
        'GET /waiting-list': () => ({...page(missed), total: 2, releasable: 0}),
        [`GET /events/${missed[0].id}`]: () => missed[0],
      },
    });
    await press('Open waiting list');
    await screen.findByText(/Nobody can be answered yet/);
    await press(/@buyer2/);

    expect(
      await screen.findByRole('button', {name: 'See plans'}),
    ).toBeVisible();
  });
});
