import {type Platform, PLATFORMS} from '@replywren/contract';
import {getUnixTime} from 'date-fns/getUnixTime';
import {Agent, request} from 'undici';
import {signAs} from './apps';
import {type Reply, toJson} from './http';
import type {Update} from './payloads';
import type {Owner} from './records';
import type {World} from './world';

/** What becomes of a webhook on its way. */
export type Fate = 'send' | 'drop' | 'duplicate' | 'hold';

export interface SignedPost {
  body: string;
  headers: Record<string, string>;
}

const LARGEST_BATCH = 1000;
const CONNECTIONS = 32;

const escapeUnicode = (json: string): string =>
  json.replace(
    /[\u0080-\uffff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** Text is signed as it stands; anything else is first written as Meta would. */
const signed = (platform: Platform, payload: unknown): SignedPost => {
  const body =
    typeof payload === 'string' ? payload : escapeUnicode(toJson(payload));
  const headers = {
    'content-type': 'application/json',
    'x-hub-signature-256': `sha256=${signAs(platform, body)}`,
  };
  return {body, headers};
};

export const signedWebhook = (
  platform: Platform,
  entries: unknown[],
): SignedPost =>
  signed(platform, {
    object: platform === 'instagram' ? 'instagram' : 'page',
    entry: entries,
  });

/** Meta's calls to the server. Status 0 stands for no answer at all. */
export class Webhooks {
  serverUrl: string | null = null;

  private readonly agent = new Agent({connections: CONNECTIONS});
  private readonly underWay = new Set<Promise<Reply>>();
  private readonly held: Update[] = [];
  private readonly unacknowledged: SignedPost[] = [];

  constructor(private readonly world: World) {}

  get isBusy(): boolean {
    return this.underWay.size > 0;
  }

  async announce(update: Update, fate: Fate = 'send'): Promise<void> {
    if (fate === 'drop' || !this.isSubscribedTo(update)) {
      return;
    }
    if (fate === 'hold') {
      this.held.push(update);
      return;
    }
    const copies = fate === 'duplicate' ? [update, update] : [update];
    await Promise.all(copies.map(copy => this.send([copy])));
  }

  /** Hands over the held updates, to reorder, repeat or lose before `send`. */
  takeHeld(): Update[] {
    return this.held.splice(0);
  }

  release(): Promise<void> {
    return this.send(this.takeHeld());
  }

  async send(updates: Update[], batchSize = LARGEST_BATCH): Promise<void> {
    for (const platform of PLATFORMS) {
      const entries = updates
        .filter(update => update.platform === platform)
        .map(update => update.entry);
      while (entries.length > 0) {
        await this.deliver(
          signedWebhook(platform, entries.splice(0, batchSize)),
        );
      }
    }
  }

  /** Sends any payload, signed with that platform's secret. */
  replay(platform: Platform, payload: unknown): Promise<Reply> {
    return this.post('', signed(platform, payload));
  }

  /** Sends again whatever got no 200, and tells how many still have none. */
  async redeliver(): Promise<number> {
    for (const webhook of this.unacknowledged.splice(0)) {
      await this.deliver(webhook);
    }
    return this.unacknowledged.length;
  }

  callBack(
    callback: 'deauthorize' | 'data-deletion',
    owner: Owner,
  ): Promise<Reply> {
    const payload = Buffer.from(
      JSON.stringify({
        algorithm: 'HMAC-SHA256',
        issued_at: getUnixTime(this.world.clock.now()),
        user_id: owner.id,
      }),
    ).toString('base64url');
    const signature = signAs(owner.platform, payload, 'base64url');
    return this.post(`/${callback}`, {
      body: `signed_request=${signature}.${payload}`,
      headers: {'content-type': 'application/x-www-form-urlencoded'},
    });
  }

  async idle(): Promise<void> {
    while (this.isBusy) {
      await Promise.all(this.underWay);
    }
  }

  close(): Promise<void> {
    return this.agent.destroy();
  }

  /** A subscribed Instagram account gets every field; a Page, those it named. */
  private isSubscribedTo(update: Update): boolean {
    const {subscribedFields} = this.world.accountOf(update);
    return update.platform === 'instagram'
      ? subscribedFields.length > 0
      : subscribedFields.includes(update.field);
  }

  private async deliver(webhook: SignedPost): Promise<void> {
    const {status} = await this.post('', webhook);
    if (status !== 200) {
      this.unacknowledged.push(webhook);
    }
  }

  private async post(path: string, content: SignedPost): Promise<Reply> {
    if (this.serverUrl === null) {
      return {status: 0, body: 'No server is registered'};
    }
    const reply = request(`${this.serverUrl}/webhooks/meta${path}`, {
      ...content,
      method: 'POST',
      dispatcher: this.agent,
    })
      .then(async ({statusCode, body}) => ({
        status: statusCode,
        body: await body.text(),
      }))
      .catch((error: unknown) => ({status: 0, body: String(error)}));
    this.underWay.add(reply);
    await reply;
    this.underWay.delete(reply);
    return reply;
  }
}
