import {type Dispatcher, Pool} from 'undici';
import {remembered} from '../Helpers/collections';

const MAX_ANSWER_BYTES = 16 * 1024 * 1024;

export type HttpRequest = Pick<
  Dispatcher.DispatchOptions,
  'method' | 'path' | 'headers' | 'body'
>;

export interface HttpAnswer {
  status: number;
  headers: Dispatcher.ResponseData['headers'];
  body: Buffer;
}

/** `unsent`: no byte left. `unanswered`: the other side may have acted. */
export type Exchange = HttpAnswer | 'unsent' | 'unanswered';

export interface Transport {
  /** Never rejects, and ends within the time limit. */
  exchange(origin: string, request: HttpRequest): Promise<Exchange>;
  close(): Promise<void>;
}

// `request()` does not tell whether anything was written before it failed.
const dispatch = (
  pool: Pool,
  request: HttpRequest,
  timeoutMs: number,
): Promise<Exchange> =>
  new Promise(resolve => {
    const chunks: Buffer[] = [];
    let status = 0;
    let headers: HttpAnswer['headers'] = {};
    let underWay: Dispatcher.DispatchController | undefined;
    let expiry: Error | undefined;

    const end = (exchange: Exchange): void => {
      clearTimeout(timer);
      resolve(exchange);
    };
    const fail = (): void => end(underWay ? 'unanswered' : 'unsent');
    const timer = setTimeout(() => {
      expiry = new Error('The time limit passed');
      fail();
      underWay?.abort(expiry);
    }, timeoutMs);

    pool.dispatch(request, {
      onRequestStart: controller => {
        underWay = controller;
        // Already reported as unsent, so a late connection must not carry it.
        if (expiry) {
          controller.abort(expiry);
        }
      },
      onResponseStart: (_controller, answerStatus, answerHeaders) => {
        status = answerStatus;
        headers = answerHeaders;
      },
      onResponseData: (_controller, chunk) => chunks.push(chunk),
      onResponseEnd: () => end({status, headers, body: Buffer.concat(chunks)}),
      onResponseError: fail,
    });
  });

/**
 * The pools have no cap on connections: the outbox bounds the calls in flight,
 * and a cap here would queue one account's call behind another's slow ones.
 */
export const createTransport = (timeoutMs: number): Transport => {
  const pools = new Map<string, Pool>();
  const poolFor = (origin: string): Pool =>
    remembered(
      pools,
      origin,
      () => new Pool(origin, {maxResponseSize: MAX_ANSWER_BYTES}),
    );
  return {
    exchange: (origin, request) =>
      dispatch(poolFor(origin), request, timeoutMs),
    close: async () => {
      await Promise.all(Array.from(pools.values(), pool => pool.destroy()));
    },
  };
};
