import {PLATFORMS} from '@replywren/contract';
import {ERRORS, HOUR, ok, openShop, type Rig, startRig} from '../support';
import {allRows, foundOnDisk} from './storage';

/** A user with rows in every table that holds users' data, and the texts in them. */
const busySeller = async (rig: Rig) => {
  const seller = await rig.signIn('leaver@shop.example');
  await seller.registerPhone('phone-of-the-leaver');
  await ok(seller.post('/exports', {}));
  const traces = ['leaver', seller.user.id];
  for (const platform of PLATFORMS) {
    const shop = await seller.openShop(platform, {name: 'leaver.pots'});
    await shop.automate({
      message: 'See https://leaver.example/list',
      countClicks: true,
      notify: true,
    });
    const {person, comment} = await shop.comment('price, leaver?', {
      from: shop.visitor({name: 'fan.of.leaver'}),
    });
    traces.push(
      shop.id,
      shop.account.id,
      shop.account.ownerId,
      person.id,
      comment.id,
    );
    await shop.comment('price', {on: rig.meta.addAdCopy(shop.post)});
    rig.meta.always(shop.account, 'message', {error: ERRORS.rateLimited});
    await shop.crowd(300, 'price, leaver?');
  }
  return {seller, traces};
};

test('a deleted user leaves no row and no byte, and takes none of another user', async () => {
  const {rig, shop} = await openShop('instagram', {database: 'file'});
  await shop.automate();
  await shop.comment();
  const before = allRows(rig.databasePath);
  const {seller, traces} = await busySeller(rig);
  const during = allRows(rig.databasePath);
  const untouched = Object.keys(before).filter(
    table => before[table].length === during[table].length,
  );
  expect(untouched).toEqual([
    'key_check',
    'deletion_requests',
    'forgotten_comments',
  ]);
  expect(foundOnDisk(rig.databasePath, traces)).toEqual(traces);

  await ok(seller.delete('/me'));

  expect(allRows(rig.databasePath)).toEqual(before);
  expect(foundOnDisk(rig.databasePath, traces)).toEqual([]);
});

test('deletion waits neither for a silent Meta nor for a send in flight, which brings nothing back', async () => {
  const rig = await startRig({database: 'file'});
  const empty = allRows(rig.databasePath);
  const seller = await rig.signIn();
  const shop = await seller.openShop('facebook');
  await shop.automate({
    publicReply: true,
    publicReplyText: 'Sent!',
    notify: true,
  });
  const gates = [
    rig.meta.hold(shop.account, 'message'),
    rig.meta.hold(shop.account, 'unsubscribe'),
  ];
  await shop.rush(1);
  await gates[0]!.reached();

  await ok(seller.delete('/me'));
  gates.forEach(gate => gate.release());
  await rig.clock.advance(HOUR);

  expect(allRows(rig.databasePath)).toEqual(empty);
  expect(rig.meta.publicReplies(shop.account)).toEqual([]);
});
