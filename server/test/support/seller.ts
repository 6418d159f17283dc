import type {
  Automation,
  AutomationFields,
  ConnectedAccount,
  EventFilters,
  Page,
  Platform,
  ReplyEvent,
  Session,
  Tier,
  User,
} from '@replywren/contract';
import type {Account, AccountDraft} from '../../dev/meta';
import {Api, ok} from './api';
import {answerConsent, type ConsentChoices, returnFromLogin} from './consent';
import {eventually} from './eventually';
import {Shop} from './shop';
import {listen} from './socket';
import type {Surroundings} from './surroundings';

const SIGN_IN_CODE = /\b\d{6}\b/;

/** A signed-in user. The named calls throw unless they succeed. */
export class Seller extends Api {
  readonly user: User;
  readonly email: string;

  constructor(
    private readonly rig: Surroundings,
    {token, user}: Session,
  ) {
    super(rig.url, token);
    this.user = user;
    this.email = user.email;
  }

  me() {
    return ok(this.get<User>('/me'));
  }

  accounts() {
    return this.list<ConnectedAccount>('/accounts');
  }

  automations() {
    return this.list<Automation>('/automations');
  }

  /** The whole log, newest first. */
  events(filters?: EventFilters) {
    return this.list<ReplyEvent>('/events', {...filters, limit: 100});
  }

  edit({id}: Automation, changes: Partial<AutomationFields>) {
    return ok(this.patch<Automation>(`/automations/${id}`, changes));
  }

  buy(tier: Tier) {
    return ok(this.post('/me/entitlement', {receipt: `sandbox:${tier}`}));
  }

  listen() {
    return listen(this.url, this.token);
  }

  /** Registers a phone, and gives a reader of the pushes sent to it. */
  async registerPhone(pushToken = `phone-of-${this.email}`) {
    await ok(this.put('/me/push-token', {pushToken}));
    return () =>
      this.rig.push.pushes
        .filter(push => push.pushToken === pushToken)
        .map(push => push.message);
  }

  /** The mail that they got, apart from sign-in codes. */
  notices() {
    return this.rig.mailbox
      .mailsTo(this.email)
      .filter(mail => !SIGN_IN_CODE.test(mail.text));
  }

  async beginLogin(platform: Platform): Promise<string> {
    return (await ok(this.post('/connections', {platform}))).authorizeUrl;
  }

  /** Goes through the platform's login, as far as the ticket or the error. */
  async authorize(account: Account, choices?: ConsentChoices) {
    const authorizeUrl = await this.beginLogin(account.platform);
    return returnFromLogin(await answerConsent(authorizeUrl, account, choices));
  }

  /** Logs in and picks the account, giving the server's answer as it is. */
  async tryToConnect(account: Account) {
    const {ticket, error} = await this.authorize(account);
    if (!ticket) {
      throw new Error(`The login came back with ${error}`);
    }
    return this.post<Page<ConnectedAccount>>(`/connections/${ticket}`, {
      externalIds: [account.id],
    });
  }

  async connect(account: Account) {
    return (await ok(this.tryToConnect(account))).items[0]!;
  }

  /** A new account at Meta with one post, connected to this user. */
  async openShop(platform: Platform, draft?: Partial<AccountDraft>) {
    const {meta} = this.rig;
    const number = meta.world.accounts.all().length || '';
    const name =
      platform === 'instagram'
        ? `fern.and.clay${number}`
        : `Fern & Clay${number}`;
    const account = meta.addAccount({platform, name, ...draft});
    const post = meta.addPost(account, {
      caption: 'New mugs',
      createdAt: account.createdAt - 60_000,
    });
    const {id} = await this.connect(account);
    return new Shop(this.rig, this, id, account, post);
  }
}

/** Asks for a sign-in code, and reads it from the mail that arrives. */
export const requestCode = async (
  {url, mailbox}: Surroundings,
  email: string,
) => {
  const codes = () =>
    mailbox
      .mailsTo(email.trim().toLowerCase())
      .flatMap(mail => mail.text.match(SIGN_IN_CODE) ?? []);
  const earlier = codes().length;
  await ok(new Api(url).post('/auth/code', {email}));
  await eventually(() => expect(codes().length).toBeGreaterThan(earlier));
  return codes().at(-1)!;
};

export const signIn = async (rig: Surroundings, email: string) => {
  const code = await requestCode(rig, email);
  const api = new Api(rig.url);
  return new Seller(rig, await ok(api.post('/auth/session', {email, code})));
};
