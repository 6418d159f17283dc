import {randomBytes} from 'node:crypto';
import type {IncomingMessage} from 'node:http';
import {text} from 'node:stream/consumers';
import {JSONStringify} from 'json-with-bigint';
import {type GraphError, Refusal} from './errors';

/** Graph takes a parameter from the query, a form or a JSON body alike. */
export type Params = Record<string, string | undefined>;

export interface MetaRequest {
  method: string;
  /** Which of Meta's hosts was called: the first part of the path. */
  origin: string;
  path: string[];
  params: Params;
}

export interface Reply {
  status: number;
  body: string;
  headers?: Record<string, string>;
}

/** How a call can end without an answer. */
export type Silence = 'hang' | 'drop';

const bodyParams = async (
  body: string,
  type: string,
): Promise<Record<string, unknown>> => {
  if (body && type.includes('json')) {
    return JSON.parse(body);
  }
  if (body && type.includes('form')) {
    const form = new Response(body, {headers: {'content-type': type}});
    return Object.fromEntries(await form.formData());
  }
  return {};
};

export const readRequest = async (
  incoming: IncomingMessage,
): Promise<MetaRequest> => {
  const {method = 'GET', url = '/', headers} = incoming;
  const {pathname, searchParams} = new URL(url, 'http://127.0.0.1');
  const [origin = '', ...path] = pathname.split('/').filter(Boolean);
  const params = Object.fromEntries(searchParams);
  const body = await bodyParams(
    await text(incoming),
    headers['content-type'] ?? '',
  );
  for (const [name, value] of Object.entries(body)) {
    params[name] = typeof value === 'string' ? value : JSON.stringify(value);
  }
  if (headers.authorization) {
    params.access_token = headers.authorization.replace(/^Bearer /, '');
  }
  return {method, origin, path, params};
};

/** A bigint goes out as a bare JSON number, as some of Meta's ids do. */
export const toJson = (value: unknown): string => JSONStringify(value) ?? '';

export const jsonReply = (value: unknown, status = 200): Reply => ({
  status,
  body: toJson(value),
  headers: {'content-type': 'application/json; charset=UTF-8'},
});

export const errorReply = ({
  code,
  subcode,
  status = 400,
  message = 'Fatal',
}: GraphError): Reply =>
  jsonReply(
    {
      error: {
        message,
        type: 'OAuthException',
        code,
        error_subcode: subcode,
        fbtrace_id: `A${randomBytes(8).toString('hex')}`,
      },
    },
    status,
  );

export const refusalReply = (thrown: unknown): Reply => {
  if (thrown instanceof Refusal) {
    return errorReply(thrown.error);
  }
  throw thrown;
};

export const NOT_FOUND: Reply = {status: 404, body: 'Not found'};

/** Graph's times have whole seconds, and no colon in the offset. */
export const graphTime = (time: number): string =>
  `${new Date(time).toISOString().slice(0, 19)}+0000`;
