import {PLATFORMS} from '@replywren/contract';
import {DAY, ERRORS, HOUR, MESSAGE, MINUTE, ok, openShop} from '../support';

const STOPPED = {
  status: 'skipped',
  failureCode: 'stopped',
  failureText: 'Stopped before it was sent',
};

describe.each(PLATFORMS)('with a reply queued on %s', platform => {
  const withQueuedReply = async () => {
    const scene = await openShop(platform);
    const {meta, shop} = scene;
    const automation = await shop.automate({name: 'Mugs'});
    meta.script(shop.account, 'message', {error: ERRORS.rateLimited});
    return {...scene, automation, buyer: await shop.comment()};
  };

  test('a fixed typo reaches it', async () => {
    const {clock, seller, automation, buyer} = await withQueuedReply();

    await seller.edit(automation, {message: 'The mug is $42.'});
    await clock.advance(MINUTE);

    expect(buyer.texts()).toEqual(['The mug is $42.']);
    expect(await buyer.event()).toMatchObject({messageSent: 'The mug is $42.'});
  });

  test('pausing holds it until the automation resumes', async () => {
    const {rig, clock, seller, automation, buyer} = await withQueuedReply();

    await seller.edit(automation, {active: false});
    await clock.advance(HOUR);
    expect(await buyer.event()).toMatchObject({status: 'queued'});

    await seller.edit(automation, {active: true});
    await rig.settle();
    expect(buyer.texts()).toEqual([MESSAGE]);
  });

  test('it expires if the pause outlasts its 7 days', async () => {
    const {clock, seller, automation, buyer} = await withQueuedReply();

    await seller.edit(automation, {active: false});
    await clock.jump(7 * DAY + MINUTE);

    expect(await buyer.event()).toMatchObject({
      status: 'failed',
      failureCode: 'too_old',
    });
  });

  test('deleting the automation skips it, and the log keeps the name', async () => {
    const {clock, seller, automation, buyer} = await withQueuedReply();

    await ok(seller.delete(`/automations/${automation.id}`));
    await clock.advance(MINUTE);

    expect(buyer.texts()).toEqual([]);
    expect(await buyer.event()).toMatchObject({
      ...STOPPED,
      automationName: 'Mugs',
    });
  });

  test('disconnecting skips it', async () => {
    const {clock, seller, shop, buyer} = await withQueuedReply();

    await ok(seller.delete(`/accounts/${shop.id}`));
    await clock.advance(MINUTE);

    expect(await buyer.event()).toMatchObject(STOPPED);
    expect(buyer.texts()).toEqual([]);
  });
});

test('a message that was in flight when its automation was deleted is logged as sent', async () => {
  const {rig, meta, seller, shop} = await openShop('instagram');
  const automation = await shop.automate();
  const gate = meta.hold(shop.account, 'message');
  const [buyer] = await shop.rush(1);
  await gate.reached();

  await ok(seller.delete(`/automations/${automation.id}`));
  gate.release();
  await rig.settle();

  expect(buyer.texts()).toEqual([MESSAGE]);
  expect(await buyer.event()).toMatchObject({status: 'sent'});
  expect(await seller.me()).toMatchObject({repliesUsed: 1});
});

describe('with a person waiting to follow', () => {
  const withWait = async () => {
    const scene = await openShop('instagram');
    const automation = await scene.shop.automate({requireFollow: true});
    const buyer = await scene.shop.comment();
    scene.meta.follow(buyer.person);
    return {...scene, automation, buyer};
  };

  test('a tap during a pause is answered when the automation resumes', async () => {
    const {rig, seller, automation, buyer} = await withWait();
    await seller.edit(automation, {active: false});

    await buyer.tap();
    expect(buyer.texts()).not.toContain(MESSAGE);

    await seller.edit(automation, {active: true});
    await rig.settle();
    expect(buyer.texts()).toContain(MESSAGE);
  });

  test('deleting the automation ends the wait', async () => {
    const {seller, automation, buyer} = await withWait();

    await ok(seller.delete(`/automations/${automation.id}`));
    await buyer.tap();

    expect(await buyer.event()).toMatchObject(STOPPED);
    expect(buyer.texts()).not.toContain(MESSAGE);
  });

  test('a tap that a pause outlasts by a day needs another, and the wait goes on', async () => {
    const {rig, clock, seller, automation, buyer} = await withWait();
    await seller.edit(automation, {active: false});
    await buyer.tap();
    await clock.jump(DAY + MINUTE);

    await seller.edit(automation, {active: true});
    await rig.settle();
    expect(await buyer.event()).toMatchObject({status: 'waiting_follow'});

    await buyer.tap();
    expect(buyer.texts()).toContain(MESSAGE);
  });
});

test("deleting skips comments that wait behind another automation's", async () => {
  const {rig, seller, shop} = await openShop('instagram', {
    settings: {HOURLY_REPLY_CAP: '1'},
  });
  await shop.automate();
  const guide = await shop.automate({triggerWords: ['guide']});
  const [, ahead] = await shop.crowd(2);
  const behind = await shop.comment('guide');

  await seller.delete(`/automations/${guide.id}`);
  await rig.settle();

  expect(await ahead!.event()).toMatchObject({status: 'queued'});
  expect(await behind.event()).toMatchObject({failureCode: 'stopped'});
});
