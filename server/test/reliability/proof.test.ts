import {echoUpdate} from '../../dev/meta/payloads';
import {
  ERRORS,
  HOUR,
  MESSAGE,
  openShop,
  type Rig,
  SECOND,
  type Story,
} from '../support';
import {SHOWS_NOTHING, WENT_NOWHERE, WENT_OUT} from './mishaps';

const BUTTON = {buttonLabel: 'Shop', buttonUrl: 'https://shop.example/mugs'};

/** Instagram, with echoes that come only when a test sends them. */
const openQuietShop = () => openShop('instagram', {quirks: {echoes: false}});

const echoFirstMessage = async ({meta, settle}: Rig, buyer: Story) => {
  await meta.webhooks.send([echoUpdate(meta.world, buyer.messages()[0]!)]);
  await settle();
};

describe.each([
  ['plain text', {}],
  ['a button, whose text Meta hides', BUTTON],
])('for a message with %s', (_, fields) => {
  test('an echo is proof, and saves the look-up', async () => {
    const {meta, clock, shop} = await openShop('instagram');
    await shop.automate(fields);
    meta.script(shop.account, 'message', WENT_OUT);

    const buyer = await shop.comment();
    await clock.advance(10 * SECOND);

    expect(await buyer.event()).toMatchObject({status: 'sent'});
    expect(meta.calls(shop.account, 'conversations')).toEqual([]);
  });

  test.each([
    ['an hour earlier', HOUR],
    ['in the same second', 0],
  ])(
    'the same message sent %s is no proof, nor is its echo',
    async (_when, gap) => {
      const {rig, meta, clock, shop} = await openQuietShop();
      await shop.automate(fields);
      const buyer = await shop.comment();
      await clock.advance(gap);
      meta.script(shop.account, 'message', WENT_NOWHERE);

      await shop.comment('price?', {from: buyer.person, on: shop.publish()});
      await echoFirstMessage(rig, buyer);
      await clock.advance(10 * SECOND);

      expect(buyer.texts()).toEqual([MESSAGE, MESSAGE]);
    },
  );

  test("one of a person's two unclear messages is no proof of the other", async () => {
    const {meta, clock, seller, shop} = await openQuietShop();
    await shop.automate(fields);
    meta.script(shop.account, 'message', WENT_NOWHERE, WENT_OUT, WENT_NOWHERE);

    const buyer = await shop.comment();
    await shop.comment('price?', {from: buyer.person, on: shop.publish()});
    await clock.advance(30 * SECOND);

    expect(buyer.texts()).toEqual([MESSAGE, MESSAGE]);
    expect(await seller.events({status: 'sent'})).toHaveLength(2);
  });

  test("Meta's whole seconds do not hide one sent late in a second", async () => {
    const {meta, clock, shop} = await openQuietShop();
    await shop.automate(fields);
    await clock.advance(900);
    meta.script(shop.account, 'message', WENT_OUT);

    const buyer = await shop.comment();
    await clock.advance(10 * SECOND);

    expect(await buyer.event()).toMatchObject({status: 'sent'});
    expect(meta.calls(shop.account, 'message')).toHaveLength(1);
  });
});

test.each([
  ['a greeting', 'Hello!'],
  ['a photo', ''],
])(
  '%s that the seller sends by hand meanwhile is no proof',
  async (_, text) => {
    const {meta, clock, shop} = await openShop('instagram');
    await shop.automate();
    const praise = await shop.comment('lovely');
    meta.script(shop.account, 'message', WENT_NOWHERE);

    const buyer = await shop.comment('price?', {from: praise.person});
    await meta.messageByHand(praise.comment, text);
    await clock.advance(10 * SECOND);

    expect(buyer.texts()).toEqual([MESSAGE]);
  },
);

test('when Meta tells no texts at all, a new message in the conversation is proof', async () => {
  const {meta, clock, shop} = await openQuietShop();
  await shop.automate();
  const data = [
    {
      id: 'untold',
      created_time: new Date(clock.now()),
      from: {id: shop.account.id},
    },
  ];
  meta.script(shop.account, 'message', WENT_OUT);
  meta.script(shop.account, 'conversation', {
    raw: {status: 200, body: JSON.stringify({messages: {data}})},
  });

  const buyer = await shop.comment();
  await clock.advance(10 * SECOND);

  expect(meta.calls(shop.account, 'message')).toHaveLength(1);
  expect(await buyer.event()).toMatchObject({status: 'sent'});
});

describe('an echo that comes after the look-up found nothing', () => {
  const missOneMessage = async () => {
    const scene = await openQuietShop();
    const {meta, shop} = scene;
    const automation = await shop.automate();
    meta.script(shop.account, 'message', WENT_OUT);
    meta.script(shop.account, 'conversations', SHOWS_NOTHING);
    return {...scene, automation, buyer: await shop.comment()};
  };

  test('calls off a second try that still waits', async () => {
    const {rig, meta, clock, seller, shop, automation, buyer} =
      await missOneMessage();
    await seller.edit(automation, {active: false});
    await clock.advance(10 * SECOND);

    await echoFirstMessage(rig, buyer);

    expect(await buyer.event()).toMatchObject({status: 'sent'});
    await seller.edit(automation, {active: true});
    await rig.settle();
    expect(meta.calls(shop.account, 'message')).toHaveLength(1);
  });

  test('outweighs a refusal of the second try', async () => {
    const {rig, meta, clock, shop, buyer} = await missOneMessage();
    const gate = meta.hold(shop.account, 'message', {error: ERRORS.blocked});

    const secondTry = clock.advance(10 * SECOND);
    await gate.reached();
    const echo = echoFirstMessage(rig, buyer);
    await meta.webhooks.idle();
    await Promise.all([gate.release(), secondTry, echo]);

    expect(await buyer.event()).toMatchObject({status: 'sent'});
  });
});

test('the log shows the text that went out, not that of the second try', async () => {
  const {meta, clock, seller, shop} = await openQuietShop();
  const automation = await shop.automate();
  meta.script(shop.account, 'message', WENT_OUT);
  meta.script(shop.account, 'conversations', SHOWS_NOTHING);

  const buyer = await shop.comment();
  await seller.edit(automation, {message: 'Now $30.'});
  await clock.advance(10 * SECOND);

  expect(buyer.texts()).toEqual([MESSAGE]);
  expect(await buyer.event()).toMatchObject({
    status: 'sent',
    messageSent: MESSAGE,
  });
});
