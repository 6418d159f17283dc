import {PLATFORMS} from '@replywren/contract';
import {openShop} from '../support';

describe.each(PLATFORMS)('on %s', platform => {
  test('{name} is the commenter, and is left out neatly when there is none', async () => {
    const {shop} = await openShop(platform);
    await shop.automate({
      message: 'Hi {name}, it is $24.',
      publicReply: true,
      publicReplyText: '{name}, check your DMs',
    });

    const named = await shop.comment('price', {
      from: shop.visitor({name: 'mira'}),
    });
    const nameless = await shop.comment('price', {anonymous: true});

    expect([...named.texts(), ...named.publicReplies()]).toEqual([
      'Hi mira, it is $24.',
      'mira, check your DMs',
    ]);
    expect([...nameless.texts(), ...nameless.publicReplies()]).toEqual([
      'Hi, it is $24.',
      'Check your DMs',
    ]);
  });

  test('the public reply takes its five wordings in turn, in a burst too', async () => {
    const {meta, shop} = await openShop(platform);
    const wordings = ['a', 'b', 'c', 'd', 'e'];
    await shop.automate({
      publicReply: true,
      publicReplyText: 'a',
      publicReplyVariants: wordings.slice(1),
    });
    const posted = () =>
      meta.publicReplies(shop.account).map(reply => reply.text);

    for (const wording of wordings) {
      expect((await shop.comment()).publicReplies()).toEqual([wording]);
    }
    await shop.crowd(5);

    expect(posted().slice(5).sort()).toEqual(wordings);
  });
});

test('a name that does not fit is left out, and the text is not cut', async () => {
  const {shop} = await openShop('instagram');
  const rest = 'a'.repeat(985);
  await shop.automate({message: `Hi {name}! ${rest}`});
  const textsFor = async (name: string) =>
    (await shop.comment('price', {from: shop.visitor({name})})).texts();

  expect(await textsFor('mira')).toEqual([`Hi mira! ${rest}`]);
  expect(await textsFor('mira.buys.many.mugs')).toEqual([`Hi! ${rest}`]);
});

test('a name that looks like a placeholder stays text', async () => {
  const {shop} = await openShop('facebook');
  await shop.automate({...shop.pricedAt('$24'), message: 'Hi {name}: {price}'});

  const buyer = await shop.comment('price', {
    from: shop.visitor({name: '{price}'}),
  });

  expect(buyer.texts()).toEqual(['Hi {price}: $24']);
});

test("the follow prompt takes a name, and its button the seller's label", async () => {
  const {shop} = await openShop('instagram');
  await shop.automate({
    requireFollow: true,
    followPrompt: 'Follow us, {name}!',
    followButtonLabel: 'Done ✅',
  });

  const buyer = await shop.comment('price', {
    from: shop.visitor({name: 'mira'}),
  });

  expect(buyer.messages()).toMatchObject([
    {text: 'Follow us, mira!', buttons: [{title: 'Done ✅'}]},
  ]);
});

test.each([
  ['es', 'Gracias', 'Ya te sigo'],
  ['pt-BR', 'Valeu', 'Já estou seguindo'],
])(
  "the default prompt is in the seller's language: %s",
  async (language, thanks, title) => {
    const {seller, shop} = await openShop('instagram');
    await shop.automate({requireFollow: true});

    await seller.patch('/me', {language});

    expect((await shop.comment()).messages()).toMatchObject([
      {text: expect.stringContaining(thanks), buttons: [{title}]},
    ]);
  },
);
