import {PLATFORMS} from '@replywren/contract';
import type {Answer} from '../../dev/meta';
import {ERRORS, HOUR, MESSAGE, openShop, SECOND} from '../support';
import {
  crash,
  REPLYING_PUBLICLY,
  SHOWS_NOTHING,
  THANKS,
  WENT_NOWHERE,
  WENT_OUT,
} from './mishaps';

const NO_ECHOES = {quirks: {echoes: false}};
const SENT = {status: 'sent', messageSent: MESSAGE, failureCode: null};
const UNCONFIRMED = {
  status: 'failed',
  failureCode: 'unconfirmed',
  failureText: "Couldn't confirm delivery",
};

test.each<[string, Answer]>([
  ['code 1', {error: ERRORS.unknown}],
  ['code 2', {error: {code: 2}}],
  ["a proxy's 502", {raw: {status: 502, body: '<h1>Bad Gateway</h1>'}}],
  ['half an answer', {raw: {status: 200, body: '{"message_'}}],
  ['a dropped connection', {connection: 'drop'}],
  ['a time-out', {connection: 'hang'}],
])('after %s, the server looks before it sends again', async (_, answer) => {
  const {meta, clock, shop} = await openShop('facebook', {
    settings: {GRAPH_TIMEOUT_SECONDS: '2'},
  });
  await shop.automate();
  meta.script(shop.account, 'message', {...answer, delivered: true});

  const buyer = await shop.comment();
  await clock.advance(9 * SECOND);
  expect(await buyer.event()).toMatchObject({status: 'queued'});
  await clock.advance(SECOND);

  expect(await buyer.event()).toMatchObject(SENT);
  expect(meta.calls(shop.account, 'message')).toHaveLength(1);
});

describe.each(PLATFORMS)('on %s', platform => {
  /** One comment, and an hour in which Meta answers as planned. */
  const play = async (sends: Answer[], lookUps: Answer[] = []) => {
    const {meta, clock, seller, shop} = await openShop(platform, NO_ECHOES);
    await shop.automate(REPLYING_PUBLICLY);
    meta.script(shop.account, 'message', ...sends);
    meta.script(shop.account, 'conversations', ...lookUps);
    const buyer = await shop.comment();
    await clock.advance(HOUR);
    return {
      event: await buyer.event(),
      texts: buyer.texts(),
      publicReplies: buyer.publicReplies(),
      repliesUsed: (await seller.me()).repliesUsed,
      sends: meta.calls(shop.account, 'message').length,
      lookUps: meta.calls(shop.account, 'conversations').length,
    };
  };
  const success = {
    event: SENT,
    texts: [MESSAGE],
    publicReplies: [THANKS],
    repliesUsed: 1,
  };
  const doubt = {event: UNCONFIRMED, publicReplies: [], repliesUsed: 0};
  const failing = {error: ERRORS.unknown};

  test('a message that is found goes on as after a success', async () => {
    expect(await play([WENT_OUT])).toMatchObject({...success, sends: 1});
  });

  test('a message that is not there is sent again', async () => {
    expect(await play([WENT_NOWHERE])).toMatchObject({...success, sends: 2});
  });

  test('an unclear second try is looked for too', async () => {
    expect(await play([WENT_NOWHERE, WENT_OUT])).toMatchObject({
      ...success,
      lookUps: 2,
    });
  });

  test('there is no third try', async () => {
    expect(await play([WENT_NOWHERE, WENT_NOWHERE])).toMatchObject({
      ...doubt,
      event: {...UNCONFIRMED, metaError: {code: 1}},
      sends: 2,
    });
  });

  test('a failed look-up is repeated, and the message is not', async () => {
    expect(
      await play([WENT_OUT], [failing, {error: ERRORS.rateLimited}]),
    ).toMatchObject({...success, sends: 1, lookUps: 3});
  });

  test('three failed look-ups leave it unconfirmed', async () => {
    expect(await play([WENT_OUT], [failing, failing, failing])).toMatchObject({
      ...doubt,
      sends: 1,
      lookUps: 3,
    });
  });

  test('"already has a reply" on the second try proves the first', async () => {
    expect(await play([WENT_OUT], [SHOWS_NOTHING])).toMatchObject({
      ...success,
      sends: 2,
    });
  });

  test('"invalid comment" on the second try calls for another look', async () => {
    expect(
      await play([WENT_OUT, {error: ERRORS.invalidComment}], [SHOWS_NOTHING]),
    ).toMatchObject({...success, lookUps: 2});
  });

  test('a clear refusal of the second try is the reason given', async () => {
    expect(await play([WENT_NOWHERE, {error: ERRORS.blocked}])).toMatchObject({
      event: {failureCode: 'blocked'},
      repliesUsed: 0,
    });
  });

  test('with no commenter id to look for, nothing is sent again', async () => {
    const {meta, clock, shop} = await openShop(platform, NO_ECHOES);
    await shop.automate();
    meta.script(shop.account, 'message', WENT_OUT);

    const buyer = await shop.comment('price?', {anonymous: true});
    await clock.advance(HOUR);

    expect(await buyer.event()).toMatchObject(UNCONFIRMED);
    expect(meta.calls(shop.account, 'message')).toHaveLength(1);
  });

  test.each([
    {delivered: true, sends: 1},
    {delivered: false, sends: 2},
  ])(
    'a crash during the call is settled the same way (delivered: $delivered)',
    async ({delivered, sends}) => {
      const {rig, meta, clock, seller, shop} = await openShop(platform, {
        ...NO_ECHOES,
        database: 'file',
      });
      await shop.automate();
      const answer = delivered ? {delivered} : WENT_NOWHERE;
      const gate = meta.hold(shop.account, 'message', answer);
      await shop.rush(1);
      await gate.reached();

      await Promise.all([crash(rig), gate.release()]);
      await rig.startServer();
      expect(await seller.events()).toMatchObject([{status: 'queued'}]);
      await clock.advance(10 * SECOND);

      expect(await seller.events()).toMatchObject([SENT]);
      expect(meta.messages(shop.account)).toHaveLength(1);
      expect(meta.calls(shop.account, 'message')).toHaveLength(sends);
    },
  );
});

test.each([
  ['found', [WENT_OUT], ['sent', 'skipped']],
  ['never found', [WENT_NOWHERE, WENT_NOWHERE], ['failed', 'sent']],
])(
  "an unclear message holds the quota's last place until it is %s",
  async (_, answers, statuses) => {
    const {meta, clock, seller, shop} = await openShop('facebook');
    await shop.automate();
    await shop.crowd(99);
    meta.script(shop.account, 'message', ...answers);

    const [first, second] = [await shop.comment(), await shop.comment()];
    expect(await second.event()).toMatchObject({status: 'queued'});
    await clock.advance(20 * SECOND);

    const events = [await first.event(), await second.event()];
    expect(events.map(event => event?.status)).toEqual(statuses);
    expect(meta.messages(shop.account)).toHaveLength(100);
    expect(await seller.me()).toMatchObject({repliesUsed: 100});
  },
);

test("many look-ups at once stay within Meta's limit on them", async () => {
  const {meta, clock, seller, shop} = await openShop('facebook');
  await shop.automate();
  meta.always(shop.account, 'message', WENT_OUT);

  await shop.crowd(100);
  await clock.advance(120 * SECOND);

  expect(await seller.events({status: 'sent'})).toHaveLength(100);
  expect(meta.calls(shop.account, 'message')).toHaveLength(100);
  expect(meta.calls(shop.account, 'conversations')).toHaveLength(100);
});
