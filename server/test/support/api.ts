import type {Page} from '@replywren/contract';
import {type Dispatcher, request} from 'undici';

type Query = Record<string, string | number>;

/** The server's HTTP API, as one caller sees it. Redirects are not followed. */
export class Api {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** Text goes as it is, search parameters as a form, and the rest as JSON. */
  async call<Body = any>(
    method: Dispatcher.HttpMethod,
    path: string,
    content?: unknown,
    headers?: Record<string, string>,
  ) {
    const isForm = content instanceof URLSearchParams;
    const type = isForm ? 'x-www-form-urlencoded' : 'json';
    const response = await request(new URL(path, this.url), {
      method,
      // A kept connection would be stale after a restart.
      reset: true,
      headers: {
        ...(content !== undefined && {'content-type': `application/${type}`}),
        ...(this.token && {authorization: `Bearer ${this.token}`}),
        ...headers,
      },
      body:
        isForm || typeof content === 'string'
          ? String(content)
          : JSON.stringify(content),
    });
    // Unlike `body.text()`, this keeps a byte order mark.
    const text = Buffer.from(await response.body.arrayBuffer()).toString();
    const isJson = String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      headers: response.headers as Record<string, string>,
      body: (isJson && text ? JSON.parse(text) : undefined) as Body,
      text,
    };
  }

  get<Body = any>(path: string, query?: Query) {
    const search =
      query && new URLSearchParams(query as Record<string, string>);
    return this.call<Body>('GET', search ? `${path}?${search}` : path);
  }

  post<Body = any>(path: string, content?: unknown) {
    return this.call<Body>('POST', path, content);
  }

  put<Body = any>(path: string, content?: unknown) {
    return this.call<Body>('PUT', path, content);
  }

  patch<Body = any>(path: string, content?: unknown) {
    return this.call<Body>('PATCH', path, content);
  }

  delete<Body = any>(path: string) {
    return this.call<Body>('DELETE', path);
  }

  /** Every item of a list, through all its pages. */
  async list<Item = any>(path: string, query?: Query) {
    let page = await ok(this.get<Page<Item>>(path, query));
    const items = page.items;
    while (page.nextCursor !== null) {
      const cursor = page.nextCursor;
      page = await ok(this.get<Page<Item>>(path, {...query, cursor}));
      items.push(...page.items);
    }
    return items;
  }
}

/** The body of a call that the test needs to succeed. */
export const ok = async <Body>(
  call: Promise<{status: number; body: Body; text: string}>,
) => {
  const {status, body, text} = await call;
  if (status >= 300) {
    throw new Error(`The server answered ${status}: ${text}`);
  }
  return body;
};
