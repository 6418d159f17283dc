import {
  API_ERRORS,
  type ApiErrorCode,
  type Automation,
  type FieldProblems,
  type ReplyEvent,
} from '@replywren/contract';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {anAccount, aUser, page} from './records';

export interface Call {
  /** Such as `GET /accounts`. */
  route: string;
  query: Record<string, string>;
  body: any;
  authorization?: string;
}

/** Each gives the JSON to answer with, or nothing for a 204. */
export type Routes = Record<string, (call: Call) => unknown>;

export const refusal = (code: ApiErrorCode, fields?: FieldProblems) => ({
  error: {code, message: API_ERRORS[code][1], fields},
});

/** An answer that drops the connection, as an unreachable server would. */
export const NO_ANSWER = Symbol('no answer');

const defaultData = () => ({
  me: aUser(),
  accounts: [anAccount()],
  automations: [] as Automation[],
  events: [] as ReplyEvent[],
});

export type Data = ReturnType<typeof defaultData>;

/** Serves `data` over real HTTP. It knows no rules: a test scripts each change. */
export const startTestServer = async (
  changes: Partial<Data>,
  scripted: Routes,
) => {
  const data = {...defaultData(), ...changes};
  const calls: Call[] = [];
  const routes: Routes = {
    'GET /health': () => ({}),
    'GET /about': () => ({
      platforms: ['instagram', 'facebook'],
      operatorName: 'Replywren',
      supportEmail: 'help@example.com',
    }),
    'GET /me': () => data.me,
    'GET /accounts': () => page(data.accounts),
    'GET /automations': () => page(data.automations),
    'GET /events': () => page(data.events),
    'GET /backlog': () => page([]),
    'GET /waiting-list': () => ({...page([]), total: 0, releasable: 0}),
    ...scripted,
  };
  let reachable = true;

  const http = createServer(async (request, response) => {
    const [path, query] = request.url!.split('?');
    const call: Call = {
      route: `${request.method} ${path}`,
      query: Object.fromEntries(new URLSearchParams(query)),
      body: JSON.parse((await text(request).catch(() => '')) || 'null'),
      authorization: request.headers.authorization,
    };
    calls.push(call);
    const handle = routes[call.route] ?? (() => refusal('not_found'));
    const answer: any = reachable ? await handle(call) : NO_ANSWER;
    if (answer === NO_ANSWER) {
      response.destroy();
    } else if (answer === undefined) {
      response.writeHead(204).end();
    } else {
      const code: ApiErrorCode | undefined = answer.error?.code;
      response
        .writeHead(code ? API_ERRORS[code][0] : 200, {
          'content-type': 'application/json',
        })
        .end(JSON.stringify(answer));
    }
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    data,
    routes,
    callsTo: (route: string) => calls.filter(call => call.route === route),
    setReachable: (value: boolean) => {
      reachable = value;
    },
    stop: () => http.close().closeAllConnections(),
  };
};
