import {setTimeout as after} from 'node:timers/promises';
import {createBackend} from '../lib/Apis/backend';
import {NO_ANSWER, type Routes, startTestServer} from './support/testServer';

let server: Awaited<ReturnType<typeof startTestServer>>;

const backendWith = async (routes: Routes) => {
  server = await startTestServer({}, routes);
  return createBackend({apiUrl: server.url, token: 'token', onError: () => {}});
};

afterEach(() => {
  server.stop();
  jest.restoreAllMocks();
});

test('a change may take longer than 15 s, and a plain read may not', async () => {
  const backend = await backendWith({
    'DELETE /me': () => after(16_000),
    'POST /automations/one/answer': () => after(16_000, {queued: 1}),
    'GET /me': () => after(16_000, {}),
  });

  expect(
    await Promise.allSettled([
      backend.deleteMe(),
      backend.answerComments('one', ['comment']),
      backend.getMe(),
    ]),
  ).toMatchObject([
    {status: 'fulfilled'},
    {value: {queued: 1}},
    {reason: {code: 'timeout'}},
  ]);
});

test("a network failure at the time limit, which is Android's way, is a time-out", async () => {
  const backend = await backendWith({
    'GET /me': () => {
      const atLimit = Date.now() + 15_000;
      jest.spyOn(Date, 'now').mockReturnValue(atLimit);
      return NO_ANSWER;
    },
  });

  await expect(backend.getMe()).rejects.toMatchObject({code: 'timeout'});
});
