import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {PLATFORMS} from '@replywren/contract';
import {MINUTE} from '../../lib/Helpers/time';
import type {Clock} from '../../types/adapters';
import {type Context, DEFAULT_QUIRKS, type Quirks} from './context';
import {createDeliveries, type Deliveries} from './control/deliveries';
import {createPopulation, type Population} from './control/population';
import {createSellerActs, type SellerActs} from './control/sellers';
import {createVisitorActs, type VisitorActs} from './control/visitors';
import {serveOrigins, settingsFor} from './origins';
import {Script} from './script';
import {Webhooks} from './webhooks';
import {World} from './world';
import {keepInFile} from './worldFile';

export {APPS, signAs} from './apps';
export type {Quirks} from './context';
export type {AccountDraft, PersonDraft} from './control/population';
export type {CommentOptions, TapOptions} from './control/visitors';
export {ERRORS, type GraphError} from './errors';
export type {Update} from './payloads';
export type {Account, Comment, Message, Person, Post} from './records';
export type {Answer, Call, CallKind} from './script';
export {type Fate, signedWebhook} from './webhooks';

export interface MetaStandInOptions {
  clock: Pick<Clock, 'now'>;
  /** Any free one, unless given. */
  port?: number;
  /** A JSON file that keeps the world across restarts. */
  file?: string;
  /** Where a browser finds the consent page and the pictures, behind a proxy. */
  browserUrl?: string;
  quirks?: Partial<Quirks>;
  /** Called after each request that may have changed the world. */
  onChange?: () => void;
}

export interface MetaStandIn
  extends
    Pick<Context, 'url' | 'world' | 'webhooks' | 'quirks'>,
    Pick<Script, 'always' | 'hold' | 'calls'>,
    Population,
    VisitorActs,
    SellerActs,
    Deliveries {
  /** The environment that points a server at this stand-in. */
  settings: Record<string, string>;
  script: Script['next'];
  /** As in Meta's dashboard: where webhooks go, and where logins may return. */
  register(serverUrl: string, publicUrl?: string): void;
  stop(): Promise<void>;
}

/** Instagram and Facebook on loopback, speaking Meta's protocol. */
export const startMetaStandIn = async (
  options: MetaStandInOptions,
): Promise<MetaStandIn> => {
  const world = new World(options.clock);
  const stopSaving = options.file ? keepInFile(world, options.file) : null;
  const server = createServer({keepAliveTimeout: MINUTE});
  await once(server.listen(options.port ?? 0, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const webhooks = new Webhooks(world);
  const quirks = {...DEFAULT_QUIRKS, ...options.quirks};
  const exposed = {url, world, webhooks, quirks};
  const context: Context = {
    ...exposed,
    browserUrl: options.browserUrl ?? url,
    redirectUris: [],
  };
  const script = new Script();
  const population = createPopulation(world);
  server.on('request', serveOrigins(context, script));
  server.on('request', ({method}, response) => {
    if (options.onChange && method !== 'GET') {
      response.on('close', options.onChange);
    }
  });

  return {
    ...exposed,
    ...population,
    ...createVisitorActs(context, population),
    ...createSellerActs(context),
    ...createDeliveries(world),
    settings: settingsFor(url, context.browserUrl),
    script: script.next,
    always: script.always,
    hold: script.hold,
    calls: script.calls,
    register: (serverUrl, publicUrl = serverUrl) => {
      webhooks.serverUrl = serverUrl;
      context.redirectUris = PLATFORMS.map(
        platform => `${publicUrl}/connections/callback/${platform}`,
      );
    },
    stop: async () => {
      stopSaving?.();
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await Promise.all([closed, webhooks.close()]);
    },
  };
};
