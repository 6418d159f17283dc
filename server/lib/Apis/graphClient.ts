import type {MetaError, Page} from '@replywren/contract';
import * as z from 'zod/mini';
import type {Failure, Fault, Result} from '../../types/platform';
import {classifyError} from '../Helpers/metaErrors';
import {mapped, maybe, maybeText, parseJson, type Shape} from './graphShapes';
import type {HttpAnswer, HttpRequest, Transport} from './graphTransport';
import {readRestMs} from './graphUsage';

// Far above any real list: it only ends one whose cursors go round.
const MAX_PAGES = 200;

/** Undefined values are left out. */
export type Query = Record<string, string | number | undefined>;

export interface GraphCall {
  method?: 'POST' | 'DELETE';
  /** Segments, each escaped here, so that no id can name another endpoint. */
  path: string[];
  token?: string;
  query?: Query;
  json?: object;
  form?: Query;
}

export type Graph = <Value>(
  call: GraphCall,
  shape: Shape<Value>,
) => Promise<Result<Value>>;

export const failure = (
  fault: Fault,
  error: MetaError | null = null,
): Failure => ({ok: false, fault, error});

export const encodeQuery = (query: Query): string => {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) {
      parameters.append(name, String(value));
    }
  }
  return parameters.toString();
};

// Meta's message is dropped, since it can quote the token or the user's text.
const errorFields = mapped(
  z.object({
    code: z.int(),
    error_subcode: maybe(z.int()),
    fbtrace_id: maybeText,
  }),
  (error): MetaError => ({
    code: error.code,
    subcode: error.error_subcode,
    traceId: error.fbtrace_id,
  }),
);

// Instagram's code exchange gives its error without the envelope.
const metaError = z.union([
  mapped(z.object({error: errorFields}), ({error}) => error),
  errorFields,
]);

const UNNUMBERED: MetaError = {code: null, subcode: null, traceId: null};

const toRequest = (
  basePath: string,
  {method, path, token, query, json, form}: GraphCall,
): HttpRequest => {
  const segments = path.map(part => encodeURIComponent(part.toWellFormed()));
  const search = query ? `?${encodeQuery(query)}` : '';
  return {
    method: method ?? 'GET',
    path: `${basePath}/${segments.join('/')}${search}`,
    headers: {
      authorization: token && `Bearer ${token}`,
      'content-type': json
        ? 'application/json'
        : form && 'application/x-www-form-urlencoded',
    },
    body: json ? JSON.stringify(json) : form && encodeQuery(form),
  };
};

const toResult = <Value>(
  {status, body}: HttpAnswer,
  shape: Shape<Value>,
): Result<Value> => {
  const content = parseJson(body);
  const read = status < 300 ? shape.safeParse(content) : null;
  if (read?.success) {
    return {ok: true, value: read.data};
  }
  const error = metaError.safeParse(content).data;
  return failure(classifyError(error ?? UNNUMBERED, status), error);
};

/** Calls under one base address. */
export const createGraph = (transport: Transport, baseUrl: string): Graph => {
  const {origin, pathname} = new URL(baseUrl);
  const basePath = pathname.replace(/\/$/, '');
  return async (call, shape) => {
    const answer = await transport.exchange(origin, toRequest(basePath, call));
    if (typeof answer === 'string') {
      return failure(answer === 'unsent' ? 'throttled' : 'unclear');
    }
    const result = toResult(answer, shape);
    const restMs = readRestMs(answer.headers);
    return restMs ? {...result, restMs} : result;
  };
};

export const mapResult = <From, To>(
  result: Result<From>,
  map: (value: From) => To,
): Result<To> => (result.ok ? {...result, value: map(result.value)} : result);

/** Reads a list to its end. An empty page is not the end. */
export const readAll = async <Item>(
  graph: Graph,
  call: GraphCall,
  pageShape: Shape<Page<Item>>,
): Promise<Result<Item[]>> => {
  const items: Item[] = [];
  let after: string | undefined;
  for (let pages = 0; pages < MAX_PAGES; pages++) {
    const page = await graph(
      {...call, query: {...call.query, after}},
      pageShape,
    );
    if (!page.ok) {
      return page;
    }
    items.push(...page.value.items);
    if (page.value.nextCursor === null) {
      return {...page, value: items};
    }
    after = page.value.nextCursor;
  }
  return failure('unclear');
};
