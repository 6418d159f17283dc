import {once} from 'node:events';
import {
  createServer,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {createGraph, readAll} from '../../lib/Apis/graphClient';
import {pageOf, success, withId} from '../../lib/Apis/graphShapes';
import {createTransport} from '../../lib/Apis/graphTransport';
import {DAY, MINUTE} from '../../lib/Helpers/time';
import {onTestEnd} from '../support/cleanup';

const serve = async (listener: RequestListener, timeoutMs = MINUTE) => {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const transport = createTransport(timeoutMs);
  onTestEnd(() => server.close().closeAllConnections());
  onTestEnd(transport.close);
  const {port} = server.address() as AddressInfo;
  const graph = createGraph(transport, `http://127.0.0.1:${port}/graph/v26.0`);
  const send = (to = 'me') =>
    graph(
      {method: 'POST', path: [to, 'messages'], token: 'a-token', json: {}},
      withId,
    );
  return {server, graph, send};
};

const answering = (status: number, body: string, headers = {}) =>
  serve((_request, response) => response.writeHead(status, headers).end(body));

describe('a request', () => {
  test('goes under the base path, with the token in a header and ids escaped', async () => {
    const {server, send} = await answering(200, '{"id":"1"}');

    const [[request]] = await Promise.all([
      once(server, 'request'),
      send('../me?x=#\ud800'),
    ]);

    expect(request.url).toBe(
      '/graph/v26.0/..%2Fme%3Fx%3D%23%EF%BF%BD/messages',
    );
    expect(request.headers.authorization).toBe('Bearer a-token');
  });

  test('does not queue behind 300 that are kept waiting', async () => {
    const waiting: ServerResponse[] = [];
    const {server, send} = await serve(({url}, response) =>
      url!.includes('slow')
        ? waiting.push(response)
        : response.end('{"id":"1"}'),
    );
    const slow = Promise.all(Array.from({length: 300}, () => send('slow')));
    while (waiting.length < 300) {
      await once(server, 'request');
    }

    expect(await send('quick')).toMatchObject({ok: true});

    waiting.forEach(response => response.end('{"id":"2"}'));
    expect((await slow).filter(result => result.ok)).toHaveLength(300);
  });
});

describe('a call that never left is throttled', () => {
  test('when the connection is refused', async () => {
    const {server, send} = await answering(200, '{"id":"1"}');
    await once(server.close(), 'close');

    expect(await send()).toEqual({ok: false, fault: 'throttled', error: null});
  });

  test('and stays unsent when the connection opens after the time limit', async () => {
    const {server, send} = await serve(() => {}, 1);
    const closed = once(server, 'connection').then(async ([socket]) => {
      await once(socket, 'close');
      return socket.bytesRead;
    });

    // Timers come next in the event loop, so the limit passes before the connect.
    await nextTurn();
    const sending = send();
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 20);

    expect(await sending).toMatchObject({fault: 'throttled'});
    expect(await closed).toBe(0);
  });
});

describe('a call that left is unclear', () => {
  test.each<[string, RequestListener]>([
    ['no answer in time', () => {}],
    ['a body that never ends', (_request, response) => response.write('{')],
    ['a dropped connection', request => request.destroy()],
    ['an empty 200', (_request, response) => response.end()],
    ['a 200 that is not JSON', (_request, response) => response.end('<p>OK')],
    ['a 200 with no id', (_request, response) => response.end('{}')],
    ['a gateway error', (_request, response) => response.writeHead(502).end()],
  ])('after %s', async (_name, listener) => {
    const {send} = await serve(listener, 1000);

    expect(await send()).toEqual({ok: false, fault: 'unclear', error: null});
  });
});

describe('an answer', () => {
  test('keeps every digit of an id past 2^53', async () => {
    const {send} = await answering(200, '{"id":28400000000000123}');

    expect(await send()).toEqual({ok: true, value: {id: '28400000000000123'}});
  });

  test.each([200, 500])(
    'with an error under HTTP %d keeps its numbers and drops its wording',
    async status => {
      const error = {
        message: 'Malformed access token a-token',
        code: -1,
        error_subcode: 2534023,
        fbtrace_id: 'Atrace',
      };
      const {send} = await answering(status, JSON.stringify({error}));

      expect(await send()).toEqual({
        ok: false,
        fault: 'already_replied',
        error: {code: -1, subcode: 2534023, traceId: 'Atrace'},
      });
    },
  );

  test.each([
    ['{"success":true}', true],
    ['{"success":"true"}', true],
    ['true', true],
    ['{"success":false}', false],
  ])('of %s is a success: %p', async (body, ok) => {
    const {graph} = await answering(200, body);

    expect(await graph({path: ['me']}, success)).toMatchObject({ok});
  });

  test.each([
    ['x-app-usage', '{"call_count":79,"total_time":5}', undefined],
    ['x-app-usage', '{"call_count":12,"total_cputime":80}', 15 * MINUTE],
    ['x-app-usage', 'nonsense', undefined],
    [
      'x-business-use-case-usage',
      '{"1":[{"call_count":3},{"total_time":95}]}',
      15 * MINUTE,
    ],
    [
      'x-business-use-case-usage',
      '{"1":[{"estimated_time_to_regain_access":17}]}',
      17 * MINUTE,
    ],
    [
      'x-business-use-case-usage',
      '{"1":[{"estimated_time_to_regain_access":1e9}]}',
      DAY,
    ],
  ])('with %s: %s asks for a rest of %p ms', async (header, usage, restMs) => {
    const {send} = await answering(200, '{"id":"1"}', {[header]: usage});

    expect(await send()).toEqual({ok: true, value: {id: '1'}, restMs});
  });
});

describe('reading a whole list', () => {
  test('goes past an odd item, and past an empty page that has only `next`', async () => {
    const {graph} = await serve(({url}, response) =>
      response.end(
        url!.endsWith('after=two')
          ? '{"data":[{"id":"1"},7,{"id":"2"}],"paging":{"cursors":{"after":"end"}}}'
          : '{"data":[],"paging":{"next":"https://graph.example/me?after=two"}}',
      ),
    );

    expect(await readAll(graph, {path: ['me']}, pageOf(withId))).toEqual({
      ok: true,
      value: [{id: '1'}, {id: '2'}],
    });
  });

  test('gives up when the cursors go round', async () => {
    const {graph} = await answering(
      200,
      '{"data":[],"paging":{"next":"?after=again"}}',
    );

    expect(await readAll(graph, {path: ['me']}, pageOf(withId))).toMatchObject({
      fault: 'unclear',
    });
  });
});
