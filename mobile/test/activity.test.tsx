import type {ReplyEvent} from '@replywren/contract';
import {FlashList} from '@shopify/flash-list';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  anAutomation,
  anEvent,
  createPush,
  openTab,
  page,
  press,
  renderApp,
  type,
} from './support';

const listed = () =>
  screen
    .UNSAFE_getByType(FlashList)
    .props.data.map(
      (event: ReplyEvent) => `${event.commenterHandle} ${event.status}`,
    );

const scrollTo = (y: number) =>
  fireEvent.scroll(screen.UNSAFE_getByType(FlashList), {
    nativeEvent: {contentOffset: {y}},
  });

const openActivity = async (setting: Parameters<typeof renderApp>[0] = {}) => {
  const app = await renderApp({
    events: [anEvent(1, {status: 'queued'})],
    ...setting,
  });
  await openTab('Activity');
  await screen.findByText('@buyer1');
  return app;
};

test('a burst of live events fills the list in order, with no refetch', async () => {
  const {realtime, server} = await openActivity();
  const burst = Array.from({length: 200}, (_, index) => anEvent(index + 1));
  await realtime.emit('reply:event', ...burst.toReversed());

  await waitFor(() =>
    expect(listed()).toEqual(
      burst.map(event => `${event.commenterHandle} sent`).toReversed(),
    ),
  );
  expect(server.callsTo('GET /events')).toHaveLength(1);
  expect(server.callsTo('GET /me').length).toBeLessThanOrEqual(3);
});

test('new rows wait while the reader has scrolled, and old ones change in place', async () => {
  const {realtime, server} = await openActivity();
  scrollTo(400);
  server.data.events = [anEvent(3), anEvent(2), anEvent(1)];
  await realtime.emit(
    'reply:event',
    anEvent(2, {status: 'queued'}),
    ...server.data.events,
  );
  await realtime.reconnect();

  await screen.findByText('2 new replies');
  await waitFor(() => expect(listed()).toEqual(['buyer1 sent']));
  expect(server.callsTo('GET /events')).toHaveLength(1);

  scrollTo(0);
  await screen.findByText('@buyer3');
  expect(screen.queryByText('2 new replies')).not.toBeOnTheScreen();
});

test('a flood waits behind a button even at the top, and a trickle does not', async () => {
  const newest = (count: number) =>
    Array.from({length: count}, (_, index) => anEvent(count - index));
  const {realtime, server} = await openActivity({events: newest(6)});
  await realtime.emit('reply:event', anEvent(7));
  await screen.findByText('@buyer7');

  server.data.events = newest(37);
  await realtime.emit('reply:event', ...server.data.events);
  await screen.findByText('30 new replies');
  expect(listed()).toHaveLength(7);

  await press('30 new replies');
  expect(await screen.findByText('@buyer37')).toBeVisible();
});

test('an event that overtakes a slow answer is not lost', async () => {
  const {realtime, server} = await openActivity();
  let answer = () => {};
  server.routes['GET /events'] = () =>
    new Promise(resolve => (answer = () => resolve(page(server.data.events))));
  await press('Refresh');
  await waitFor(() => expect(server.callsTo('GET /events')).toHaveLength(2));
  await realtime.emit('reply:event', anEvent(1));
  server.data.events.unshift(anEvent(2));
  answer();

  await waitFor(() => expect(listed()).toEqual(['buyer2 sent', 'buyer1 sent']));
});

test('a reconnected socket reads what was missed', async () => {
  const {realtime, server} = await openActivity();
  server.data.events.unshift(anEvent(2));
  await realtime.reconnect();

  expect(await screen.findByText('@buyer2')).toBeVisible();
});

test('the end of the list loads the next page, and a change there adds no row', async () => {
  const {realtime} = await renderApp({
    routes: {
      'GET /events': ({query}) =>
        query.cursor === '7'
          ? page([anEvent(1, {status: 'queued'})])
          : page([anEvent(2)], '7'),
    },
  });
  await openTab('Activity');
  await screen.findByText('@buyer2');
  act(() => screen.UNSAFE_getByType(FlashList).props.onEndReached());
  await screen.findByText('@buyer1');
  await realtime.emit('reply:event', anEvent(1));

  await waitFor(() => expect(listed()).toEqual(['buyer2 sent', 'buyer1 sent']));
});

test('filters reach the server, the live rows and the export', async () => {
  const filters = {
    status: 'queued',
    automationId: 'automation-1',
    search: '@BÚYER1',
  };
  const {server, realtime, links} = await openActivity({
    automations: [anAutomation()],
    routes: {'POST /exports': () => ({url: 'https://replywren.example/x.csv'})},
  });
  await press('Status: All statuses');
  await press('Queued', 'radio');
  await press('Automation: All automations');
  await press('Mug price', 'radio');
  await type('Search by name', filters.search);
  await waitFor(() =>
    expect(server.callsTo('GET /events').at(-1)?.query).toEqual(filters),
  );

  await realtime.emit(
    'reply:event',
    anEvent(2, {status: 'queued'}),
    anEvent(10),
    anEvent(11, {status: 'queued', automationId: 'another'}),
    anEvent(12, {status: 'queued'}),
  );
  await waitFor(() =>
    expect(listed()).toEqual(['buyer12 queued', 'buyer1 queued']),
  );

  await press('Export as CSV');
  await waitFor(() =>
    expect(links.openPage).toHaveBeenCalledWith(
      'https://replywren.example/x.csv',
    ),
  );
  expect(server.callsTo('POST /exports')[0].body).toEqual(filters);
});

test('an open reply follows its event, and a failure leads to its fix', async () => {
  const {realtime} = await openActivity({
    routes: {'GET /events/event-000001': () => anEvent(1, {status: 'queued'})},
  });
  await press(/@buyer1/);
  await screen.findByText(/This reply is in line/);
  await realtime.emit(
    'reply:event',
    anEvent(1, {
      status: 'failed',
      failureCode: 'reconnect',
      metaError: {code: 190, subcode: 460, traceId: 'Axb'},
    }),
  );

  expect(await screen.findByText('190 / 460')).toBeVisible();
  await press('Go to Accounts');
  expect(await screen.findByText('Connect Instagram')).toBeVisible();
});

test('tapping a notification opens its reply', async () => {
  const push = createPush('granted');
  const event = anEvent(7, {publicReplyStatus: 'sent'});
  await renderApp({
    services: {push},
    routes: {[`GET /events/${event.id}`]: () => event},
  });
  await screen.findByText('No automations yet');
  await push.tap({screen: 'reply', eventId: event.id});

  expect(await screen.findByText('It is $28.')).toBeVisible();
  expect(screen.getByText('Posted')).toBeVisible();
});
