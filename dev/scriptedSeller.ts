import assert from 'node:assert';
import type {BrowserContext} from '@playwright/test';
import type {
  Automation,
  AutomationFields,
  ConnectedAccount,
  Page,
} from '@replywren/contract';
import {SESSION_KEY, type Shop} from '@replywren/contract/dev/playground';
import {INSTAGRAM_NAME} from '../server/dev/playground/sampleShop';
import {Api, ok} from '../server/test/support/api';
import {answerConsent, returnFromLogin} from '../server/test/support/consent';
import type {Sandbox} from './sandbox';

export interface CommentPlace {
  handle?: string;
  shopName?: string;
  /** Counted from the newest, which is 0. */
  post?: number;
}

export const PRICE_MESSAGE = 'It is $28, and it ships tomorrow.';

/** Sets the sample shop up through the API, far faster than the screens can. */
export class ScriptedSeller extends Api {
  static async signIn(
    sandbox: Sandbox,
    email?: string,
  ): Promise<ScriptedSeller> {
    return new ScriptedSeller(sandbox, (await sandbox.signIn(email)).token);
  }

  private constructor(
    private readonly sandbox: Sandbox,
    readonly token: string,
  ) {
    super(sandbox.origins.server, token);
  }

  /** The app then starts signed in. */
  lendSession(browser: BrowserContext): Promise<void> {
    const localStorage = [{name: SESSION_KEY, value: this.token}];
    return browser.setStorageState({
      cookies: [],
      origins: [{origin: this.sandbox.url, localStorage}],
    });
  }

  shop(name = INSTAGRAM_NAME): Shop {
    const shop = this.sandbox.scene().shops.find(each => each.name === name);
    assert(shop, `The sample shop has no account named ${name}`);
    return shop;
  }

  async connect(shopName?: string): Promise<ConnectedAccount> {
    const {id, platform} = this.shop(shopName);
    const {authorizeUrl} = await ok(
      this.post<{authorizeUrl: string}>('/connections', {platform}),
    );
    const {ticket} = await returnFromLogin(
      await answerConsent(
        authorizeUrl,
        this.sandbox.meta.world.accounts.get(id),
      ),
    );
    const {items} = await ok(
      this.post<Page<ConnectedAccount>>(`/connections/${ticket}`, {
        externalIds: [id],
      }),
    );
    assert(items[0]);
    return items[0];
  }

  /** Without an `accountId`, it connects the Instagram account for it. */
  async automate(fields: Partial<AutomationFields> = {}): Promise<Automation> {
    return ok(
      this.post<Automation>('/automations', {
        accountId: fields.accountId ?? (await this.connect()).id,
        triggerWords: ['price'],
        message: PRICE_MESSAGE,
        ...fields,
      }),
    );
  }

  /** A visitor comments. It resolves once the server has done all it can for now. */
  async receiveComment(
    text: string,
    {handle = 'mira.buys', shopName, post = 0}: CommentPlace = {},
  ): Promise<void> {
    const {id: shopId, posts} = this.shop(shopName);
    assert(posts[post]);
    const postId = posts[post].id;
    await this.sandbox.act({act: 'comment', shopId, handle, postId, text});
    await this.sandbox.idle();
  }
}
