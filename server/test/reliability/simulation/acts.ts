import type {Fate} from '../../../dev/meta';
import {HOUR, MESSAGE, MINUTE, ok, SECOND} from '../../support';
import {crash} from '../mishaps';
import {calmDown, type Market, openStall, type Stall} from './market';

/** Something that happens. Few wait for the server, so the next one races its work. */
type Act = (market: Market, stall: Stall) => unknown;

const FATES: [number, Fate][] = [
  [5, 'send'],
  [2, 'duplicate'],
  [2, 'hold'],
  [2, 'drop'],
];

const recentVisitors = ({rig}: Market, {shop}: Stall) =>
  rig.meta.world.people.by('account', shop.account.id).slice(-12);

const comment: Act = async (market, stall) => {
  const {rig, dice} = market;
  const {posts} = rig.meta.world;
  const webhook = dice.weighted(FATES);
  const isHeard = webhook === 'send' || webhook === 'duplicate';
  // In a thread, the sweep takes an unconfirmed public reply for an answer by hand.
  const parent =
    isHeard && dice.percent(20) ? dice.pick(stall.comments) : undefined;
  const post = parent
    ? posts.get(parent.postId)
    : dice.pick(posts.by('account', stall.shop.account.id));
  const from = dice.percent(35)
    ? dice.pick(recentVisitors(market, stall))
    : undefined;
  const anonymous = from
    ? stall.comments.some(each => each.personId === from.id && each.anonymous)
    : dice.percent(5);
  const matches = dice.percent(90);

  const made = await rig.meta.comment(post, matches ? 'price?' : 'priceless', {
    webhook,
    parent,
    from,
    anonymous,
  });
  stall.comments.push(made);
  if (matches) {
    (isHeard ? stall.owed : stall.unheard).push(made);
  }
};

const burst: Act = async (market, stall) => {
  for (let left = 3 + market.dice.below(15); left > 0; left--) {
    await comment(market, stall);
  }
};

const deliverLateWebhooks: Act = ({rig: {meta}, dice}) => {
  const held = meta.webhooks.takeHeld();
  return meta.webhooks.send(
    dice.shuffle([...held, ...held]),
    1 + dice.below(20),
  );
};

const answerPrompts: Act = async (market, stall) => {
  const {rig, dice} = market;
  for (const person of recentVisitors(market, stall)) {
    const webhook = dice.weighted(FATES);
    const [follows, taps, types] = [50, 50, 20].map(chance =>
      dice.percent(chance),
    );
    const lag = dice.pick([0, 0, 50 * SECOND]);
    if (follows && person.followShowsAt === null) {
      rig.meta.follow(person, lag);
    }
    if (
      taps &&
      rig.meta.messagesTo(person).some(({buttons}) => buttons[0]?.payload)
    ) {
      await rig.meta.tap(person, {webhook});
    }
    if (types) {
      await rig.meta.type(person, 'done', {webhook});
    }
  }
};

const wait: Act = ({rig, dice}) =>
  rig.clock.advance(dice.pick([1, 5, 10, 30, 120, 600]) * SECOND);

const sleep: Act = async market => {
  await calmDown(market);
  await market.rig.clock.jump(market.dice.pick([1, 5, 25]) * HOUR);
};

const editText: Act = ({dice}, {seller, automation}) =>
  seller.edit(automation, {message: `${MESSAGE} Code ${dice.below(1000)}.`});

/** Switching on again moves the sweep's horizon, so what it had not found is let go. */
const interruption =
  (begin: Act, end: Act): Act =>
  async (market, stall) => {
    await begin(market, stall);
    if (market.dice.percent(70)) {
      await wait(market, stall);
    }
    await end(market, stall);
    stall.unheard = [];
  };

const pause = interruption(
  (_, {seller, automation}) => seller.edit(automation, {active: false}),
  (_, {seller, automation}) => seller.edit(automation, {active: true}),
);

const replaceAutomation = interruption(
  (_, {seller, automation}) =>
    ok(seller.delete(`/automations/${automation.id}`)),
  async (_, stall) =>
    (stall.automation = await stall.shop.automate(stall.fields)),
);

const reconnect: Act = async ({rig}, {seller, shop}) => {
  rig.meta.throttle(shop.account, 0);
  await seller.connect(shop.account);
  await ok(seller.post(`/accounts/${shop.id}/resume`));
};

const disconnect = interruption(
  (_, {seller, shop}) => ok(seller.delete(`/accounts/${shop.id}`)),
  reconnect,
);

const loseToken = interruption((market, stall) => {
  market.rig.meta.revokeToken(stall.shop.account);
  return comment(market, stall);
}, reconnect);

const messageByHand: Act = async ({rig, dice}, stall) => {
  const chosen = dice.pick(stall.comments.slice(-5));
  if (chosen?.privateReply === 'open') {
    await rig.meta.messageByHand(chosen, 'Hello!');
    stall.unheard = stall.unheard.filter(each => each !== chosen);
  }
};

const block: Act = (market, stall) =>
  recentVisitors(market, stall)
    .slice(-2)
    .forEach(person => market.rig.meta.block(person));

const refuseButtons: Act = ({dice}, {shop: {account}}) => {
  if (account.platform === 'instagram') {
    account.buttonRefusal = dice.pick(['spends_reply', 'keeps_reply'] as const);
  }
};

/** Ends the server just as a batch of comments has set its calls going. */
const goDown =
  (end: (market: Market) => Promise<unknown>): Act =>
  async (market, {shop, owed}) => {
    const stories = await shop.rush(1 + market.dice.below(10));
    owed.push(...stories.map(story => story.comment));
    await end(market);
    await market.rig.clock.advance(market.dice.pick([0, 0, 10 * MINUTE]));
    await market.rig.startServer();
  };

const signUpAndLeave: Act = async market => {
  const {rig} = market;
  const {seller, shop} = await openStall(
    market,
    await rig.signIn(),
    'facebook',
  );
  await shop.rush(20);
  await ok(seller.delete('/me'));
  await rig.settle();

  const callsSoFar = rig.meta.calls(shop.account).length;
  await calmDown(market);
  expect(rig.meta.calls(shop.account).slice(callsSoFar)).toEqual([]);
};

export const ACTS: [weight: number, act: Act][] = [
  [20, comment],
  [20, burst],
  [6, deliverLateWebhooks],
  [14, answerPrompts],
  [16, wait],
  [3, sleep],
  [5, editText],
  [3, pause],
  [2, replaceAutomation],
  [2, disconnect],
  [2, loseToken],
  [2, messageByHand],
  [2, block],
  [1, refuseButtons],
  [2, goDown(({rig}) => rig.stopServer())],
  [5, goDown(({rig}) => crash(rig))],
  [1, signUpAndLeave],
  [2, (_, {shop}) => shop.publish()],
  [2, ({rig}, {shop}) => rig.meta.throttle(shop.account, 2 * MINUTE)],
  [4, (_, {seller}) => ok(seller.post('/waiting-list/release'))],
  [1, (_, {seller}) => seller.buy('pro')],
];
