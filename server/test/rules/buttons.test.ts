import {PLATFORMS} from '@replywren/contract';
import {MESSAGE, ok, openShop} from '../support';

const BUTTON = {
  buttonLabel: 'Catalogue',
  buttonUrl: 'https://shop.example/mugs',
};
const WRITTEN_OUT = '\n\nCatalogue: https://shop.example/mugs';

describe.each(PLATFORMS)('on %s', platform => {
  test('the message carries a button that opens the link', async () => {
    const {shop} = await openShop(platform);
    await shop.automate(BUTTON);

    expect((await shop.comment()).messages()).toMatchObject([
      {text: MESSAGE, buttons: [{title: 'Catalogue', url: BUTTON.buttonUrl}]},
    ]);
  });

  test('over 640 characters the link is written out, and nothing is cut', async () => {
    const {seller, shop} = await openShop(platform);
    const fits = 'a'.repeat(640);
    const automation = await shop.automate({...BUTTON, message: fits});
    expect((await shop.comment()).messages()).toMatchObject([
      {text: fits, buttons: [{title: 'Catalogue'}]},
    ]);

    await seller.edit(automation, {message: `${fits}b`});

    expect((await shop.comment()).messages()).toMatchObject([
      {text: `${fits}b${WRITTEN_OUT}`, buttons: []},
    ]);
  });
});

test('Instagram takes 1000 bytes with the written-out link, and Save refuses one more', async () => {
  const {seller, shop} = await openShop('instagram');
  const message = 'ж'.repeat((1000 - WRITTEN_OUT.length) / 2);

  const {status, body} = await seller.post(
    '/automations',
    shop.draft({...BUTTON, message: `${message}!`}),
  );
  expect([status, body.error.fields]).toEqual([
    400,
    {message: 'too_long_for_platform'},
  ]);

  await shop.automate({...BUTTON, message});
  await ok(seller.patch(`/accounts/${shop.id}`, {textOnly: true}));
  expect((await shop.comment()).texts()).toEqual([message + WRITTEN_OUT]);
});

test('Facebook takes 1000 characters of any size', async () => {
  const {shop} = await openShop('facebook');
  const message = '价'.repeat(1000);
  await shop.automate({message});

  expect((await shop.comment()).texts()).toEqual([message]);
});

describe('when Instagram refuses a button', () => {
  const refuse = async (buttonRefusal: 'keeps_reply' | 'spends_reply') => {
    const scene = await openShop('instagram');
    scene.shop.account.buttonRefusal = buttonRefusal;
    const automation = await scene.shop.automate(BUTTON);
    return {...scene, automation, buyer: await scene.shop.comment()};
  };

  test('the comment is tried once as text', async () => {
    const {buyer} = await refuse('keeps_reply');

    expect(buyer.messages()).toMatchObject([
      {text: MESSAGE + WRITTEN_OUT, buttons: []},
    ]);
    expect(await buyer.event()).toMatchObject({
      status: 'sent',
      messageSent: MESSAGE + WRITTEN_OUT,
    });
  });

  test('the reason says so if the text fails too', async () => {
    const {meta, shop, buyer} = await refuse('spends_reply');

    expect(meta.calls(shop.account, 'message')).toHaveLength(2);
    expect(await buyer.event()).toMatchObject({
      status: 'failed',
      failureCode: 'button_refused',
      failureText: 'Instagram refused the button',
    });
  });

  test('later replies go as text, and the seller is told once', async () => {
    const {seller, shop} = await refuse('spends_reply');

    const next = await shop.comment();

    expect(next.texts()).toEqual([MESSAGE + WRITTEN_OUT]);
    expect(await shop.connection()).toMatchObject({textOnly: true});
    expect(seller.notices()).toMatchObject([
      {text: expect.stringMatching(/button/i)},
    ]);
  });

  test('later prompts ask for a reply in place of a tap', async () => {
    const {seller, shop, automation} = await refuse('spends_reply');
    await seller.edit(automation, {requireFollow: true});

    const [prompt] = (await shop.comment()).messages();

    expect(prompt).toMatchObject({
      text: expect.stringContaining('reply here'),
      buttons: [],
    });
    expect(prompt.text).not.toContain('tap');
  });

  test('the seller can switch buttons back on', async () => {
    const {seller, shop} = await refuse('spends_reply');
    shop.account.buttonRefusal = null;

    await ok(seller.patch(`/accounts/${shop.id}`, {textOnly: false}));

    expect((await shop.comment()).messages()[0].buttons).toHaveLength(1);
  });

  test("a prompt is tried as text too, and the person's reply brings the message", async () => {
    const {meta, shop} = await openShop('instagram');
    shop.account.buttonRefusal = 'keeps_reply';
    await shop.automate({requireFollow: true});
    const buyer = await shop.comment();

    meta.follow(buyer.person);
    await buyer.type();

    expect(buyer.texts()).toEqual([
      expect.stringContaining('reply here'),
      MESSAGE,
    ]);
  });
});
