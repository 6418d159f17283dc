import type {RecentComment, Verdict} from '@replywren/contract';
import {screen} from '@testing-library/react-native';
import {aUser, minutesFromNow, page, press, refusal} from '../support';
import {open} from './support';

const READ = 'GET /automations/automation-1/recent-comments';
const ANSWER = 'POST /automations/automation-1/answer';

const aComment = (text: string, verdict: Verdict): RecentComment => ({
  commentId: text,
  postId: 'mug',
  commenterHandle: 'mira',
  text,
  createdAt: minutesFromNow(-5),
  verdict,
  word: text,
});

const reading = (...comments: RecentComment[]) => ({
  [READ]: () => ({...page(comments), partial: false}),
});

it('warns before sending more than the plan has left', async () => {
  const routes = reading(
    aComment('one', 'match'),
    aComment('two', 'match'),
    aComment('three', 'no_match'),
  );
  const server = await open(
    'Recent comments',
    {},
    {routes, me: aUser({repliesUsed: 99})},
  );
  await press('Tick all: Match');
  await press('Answer 2 comments');

  await screen.findByText(/^You have 1 reply left/);
  expect(server.callsTo(ANSWER)).toEqual([]);
});

it('drops the tick of a comment that was answered meanwhile', async () => {
  const routes = {
    ...reading(aComment('one', 'match'), aComment('two', 'match')),
    [ANSWER]: () => ({queued: 1}),
  };
  const server = await open('Recent comments', {}, {routes});
  await press('Tick all: Match');
  Object.assign(
    server.routes,
    reading(aComment('one', 'answered'), aComment('two', 'match')),
  );
  await press('Refresh');
  await press('Answer 1 comment');
  await press('Send');

  await screen.findByText('1 reply is on its way');
  expect(server.callsTo(ANSWER)[0].body).toEqual({commentIds: ['two']});
});

it('keeps the ticks when answering fails', async () => {
  const routes = {
    ...reading(aComment('one', 'match')),
    [ANSWER]: () => refusal('reconnect'),
  };
  await open('Recent comments', {}, {routes});
  await press(/one/, 'checkbox');
  await press('Answer 1 comment');
  await press('Send');
  await screen.findByText('Reconnect your account first.');
  await press('Cancel');

  expect(screen.getByRole('checkbox')).toBeChecked();
});

it('offers no eleventh trigger word', async () => {
  const routes = reading(aComment('prise', 'near_miss'));
  await open('Recent comments', {triggerWords: [...'abcdefghij']}, {routes});

  await screen.findByText('prise');
  expect(screen.queryByText(/as a trigger word/)).toBeNull();
});

it('says that the automation is paused, and that only the newest were read', async () => {
  const routes = {
    [READ]: () => ({...page([aComment('one', 'match')]), partial: true}),
  };
  await open('Recent comments', {active: false}, {routes});

  await screen.findByText(/^This automation is paused/);
  expect(screen.getByText(/These are the newest/)).toBeOnTheScreen();
});

it('offers a retry after 15 s, and still shows a read that ends later', async () => {
  let answer = (_comments: unknown) => {};
  const routes = {[READ]: () => new Promise(resolve => (answer = resolve))};
  const server = await open('Recent comments', {}, {routes});
  await screen.findByText(
    'This is taking longer than usual.',
    {},
    {timeout: 30_000, interval: 500},
  );
  await press('Try again');
  await screen.findByLabelText('Loading');

  answer(reading(aComment('one', 'match'))[READ]());

  expect(await screen.findByText('one')).toBeVisible();
  expect(server.callsTo(READ)).toHaveLength(1);
});
