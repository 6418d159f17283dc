import type {Insights} from '@replywren/contract';
import {screen} from '@testing-library/react-native';
import {type Call, press} from '../support';
import {open} from './support';

const QUIET: Insights = {
  sent: 0,
  days: [{date: '2026-01-07', sent: 0}],
  topPosts: [],
  topWords: [],
  failures: [],
  follows: {prompted: 0, followed: 0},
  clicks: {messages: 0, opened: 0, total: 0},
};

const BUSY: Insights = {
  sent: 1203,
  days: [
    {date: '2026-01-05', sent: 3},
    {date: '2026-01-06', sent: 1200},
    {date: '2026-01-07', sent: 0},
  ],
  topPosts: [{accountId: 'account-1', postId: 'deleted', sent: 1203}],
  topWords: [{word: '', sent: 1203}],
  failures: [{failureCode: 'blocked', count: 2}],
  follows: {prompted: 8, followed: 6},
  clicks: {messages: 10, opened: 4, total: 5},
};

const routes = {
  'GET /insights': ({query}: Call) => (query.days === '7' ? QUIET : BUSY),
};

it('puts the chart and each total into words', async () => {
  await open('Insights', {}, {routes});

  await screen.findByRole('img', {name: /went out on 2 of 3 days/});
  await screen.findByText('Busiest day: Jan 6, with 1,200 replies.');
  await screen.findByText('Post not available');
  expect(
    screen.getByLabelText('Prompts that became follows'),
  ).toHaveTextContent(/75%/);
  expect(screen.getByLabelText('Links opened')).toHaveTextContent(/40%/);
  expect(screen.getByLabelText('Top words')).toHaveTextContent(
    /Any comment1,203/,
  );
});

it('asks for the chosen period, and says when it is empty', async () => {
  const server = await open('Insights', {}, {routes});
  await screen.findByText('Replies sent');
  await press('7 days', 'radio');

  await screen.findByText('No replies in this period');
  expect(server.callsTo('GET /insights').at(-1)?.query).toMatchObject({
    automationId: 'automation-1',
    days: '7',
  });
});
