import {DAY, MINUTE} from '../server/lib/Helpers/time';
import type {ManualClock} from '../server/test/support/manualClock';
import type {Sandbox} from './sandbox';
import {ScriptedSeller} from './scriptedSeller';

const COMMENTS_BY_DAY = [
  2, 4, 3, 9, 14, 7, 4, 3, 5, 4, 12, 19, 11, 6, 5, 4, 7, 16, 24, 13, 8, 6, 7, 9,
  21, 33, 18, 12, 10,
];

const BUYERS = ['lena', 'omar', 'priya', 'jonas', 'carla', 'sam', 'noor'];
const HABITS = ['.makes', '_at_home', '.brews', '.cooks', '_collects'];
const QUESTIONS = [
  'Price please',
  'How much for two?',
  'price? 😍',
  'Guide!',
  'PRICE',
];
const PLANTER_POST = 3;
const PRICES = ['$28', '$42', '$65', '$36'];

const inTurn = (texts: string[], turn: number): string =>
  texts[turn % texts.length] ?? '';

const setUp = async (seller: ScriptedSeller): Promise<void> => {
  await seller.post('/me/entitlement', {receipt: 'sandbox:pro'});
  const {id: accountId} = await seller.connect();
  await seller.automate({
    accountId,
    name: 'Prices',
    triggerWords: ['price', 'how much'],
    message: 'Hi {name}! This one is {price}, and it ships in two days.',
    buttonLabel: 'Order yours',
    buttonUrl: 'https://juniperclay.example/shop',
    publicReply: true,
    publicReplyText: 'Sent you the details!',
    postDetails: seller.shop().posts.map(({id: postId}, index) => ({
      postId,
      price: inTurn(PRICES, index),
      link: null,
    })),
  });
  await seller.automate({
    accountId,
    name: 'Glaze guide',
    triggerWords: ['guide'],
    message: 'Here is your glaze guide: https://juniperclay.example/guide',
    requireFollow: true,
  });
  await seller.automate({
    accountId: (await seller.connect('Juniper Workshops')).id,
    name: 'Saturday class',
    triggerWords: ['class', 'book'],
    message: 'We have seats this Saturday at 10. Shall I hold one for you?',
  });
};

/** A month of the sample shop's trade, played through the real server. */
export const playHistory = async (
  sandbox: Sandbox,
  clock: ManualClock,
): Promise<ScriptedSeller> => {
  const seller = await ScriptedSeller.signIn(sandbox);
  const shopId = seller.shop().id;
  await setUp(seller);

  for (const [day, comments] of COMMENTS_BY_DAY.entries()) {
    for (let turn = 0; turn < comments; turn++) {
      const handle = `${inTurn(BUYERS, turn)}${inTurn(HABITS, turn)}${day + 70}`;
      const text = inTurn(QUESTIONS, turn + day);
      // The newest post stays clear for the playground's picture.
      await seller.receiveComment(text, {handle, post: 1 + ((turn % 7) % 3)});
      if (text === 'Guide!' && turn % 4 > 0) {
        await sandbox.act({act: 'follow', shopId, handle, on: true});
        await sandbox.act({act: 'write', shopId, handle, text: 'Done'});
      }
    }
    await clock.jump(DAY);
  }

  const comment = async (handle: string, text: string): Promise<void> => {
    await seller.receiveComment(text, {handle, post: PLANTER_POST});
    await clock.jump(12 * MINUTE);
  };
  await sandbox.act({act: 'revokeToken', shopId});
  await comment('hugo.grows', 'How much is the planter?');
  await comment('bea.and.fern', 'Price for the big one?');
  await comment('kit_repots', 'price pls');
  await seller.connect();
  await comment('ines.interiors', 'prise?');
  await comment('theo.tea', 'priceee 🙏');
  await sandbox.act({act: 'block', shopId, handle: 'quiet.quinn', on: true});
  await comment('quiet.quinn', 'Price?');
  await comment('aiko.plants', 'How much with shipping to Leeds?');
  await comment('tomas_at_home', "I'd love the guide");
  await seller.receiveComment('Can I book for two?', {
    handle: 'Ruth Okafor',
    shopName: 'Juniper Workshops',
  });
  await clock.jump(4 * MINUTE);
  return seller;
};
