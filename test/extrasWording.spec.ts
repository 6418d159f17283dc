import {expect, PRICE_MESSAGE, test} from './support';
import {detailField, openFromMenu, openMoreOptions} from './support/editor';

test("one automation sends each post's own price and link", async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate({
    message: 'It is {price}.',
    buttonLabel: 'Buy',
    buttonUrl: 'https://shop.example/all',
  });
  await playground.open();
  await openFromMenu(phone, 'Edit');
  await phone.tap('Fill in now');
  await expect(detailField(phone, /Lagoon mugs/, 'Price')).toBeFocused();
  await detailField(phone, /Lagoon mugs/, 'Price').fill('$28');
  await detailField(phone, /bud vase/, 'Price').fill('$40');
  await detailField(phone, /bud vase/, 'Link').fill('shop.example/vase');
  await phone.saveAutomation();

  await seller.receiveComment('price');
  await seller.receiveComment('price', {post: 1});

  await expect(playground.messages).toHaveText([
    /It is \$28\./,
    /It is \$40\./,
  ]);
  const buttons = playground.messages.getByRole('link', {name: 'Buy'});
  await expect(buttons.first()).toHaveAttribute(
    'href',
    'https://shop.example/all',
  );
  await expect(buttons.last()).toHaveAttribute(
    'href',
    'https://shop.example/vase',
  );
});

test('a comment on a post with no price waits until it has one', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate({message: 'It is {price}.'});
  await seller.receiveComment('price');
  await playground.open();
  await openFromMenu(phone, 'Edit');
  await phone.tap('Fill in now');
  await detailField(phone, /Lagoon mugs/, 'Price').fill('$28');
  await phone.saveAutomation();
  await expect(playground.messages).toHaveCount(0);

  await seller.post('/waiting-list/release');

  await expect(playground.messages).toHaveText(['It is $28.']);
});

for (const [starter, comment, button] of [
  ['Price', 'How much?', 'See prices'],
  ['Link', 'Link please', 'Open the link'],
  ['Freebie', 'GUIDE', 'Get your copy'],
] as const) {
  test(`the ${starter} starter asks for one link, then answers on every post`, async ({
    seller,
    playground,
    phone,
  }) => {
    await seller.connect();
    await playground.open();
    await phone.tap('New automation');
    await phone.tap(`${starter} starter`);
    await phone.tap('Save');
    await expect(phone.field('Button link')).toBeFocused();
    await phone.field('Button link').fill('shop.example/mugs');
    await phone.saveAutomation();

    await seller.receiveComment(comment);
    await seller.receiveComment(comment, {post: 1});

    const links = playground.messages.getByRole('link', {name: button});
    await expect(links).toHaveCount(2);
    await expect(links.last()).toHaveAttribute(
      'href',
      'https://shop.example/mugs',
    );
  });
}

test("the name goes in at the caret, and becomes the visitor's", async ({
  page,
  seller,
  playground,
  phone,
}) => {
  await seller.connect();
  await playground.open();
  await phone.draftAutomation('price', 'Hi.');
  await phone.field('Message').press('ArrowLeft');
  await phone.tap('Insert Name');
  await page.keyboard.type(', it is $28');
  await phone.saveAutomation();

  await playground.comment('price');

  await expect(playground.messages).toHaveText(['Hi mira.buys, it is $28.']);
});

test('public replies take turns', async ({seller, playground, phone}) => {
  await seller.automate({publicReply: true, publicReplyText: 'Sent!'});
  await playground.open();
  await openMoreOptions(phone);
  await phone.tap('Add a wording');
  await phone.tap('Add a wording');
  await phone.field('Wording 3').fill('Look in your inbox, {name}');
  await phone.saveAutomation();

  await seller.receiveComment('price', {handle: 'aiko.plants'});
  await seller.receiveComment('price');

  await expect(playground.publicReplies).toContainText([
    'Sent!',
    'Look in your inbox, mira.buys',
  ]);
  await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
});

test("the follow button carries the seller's label", async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate({requireFollow: true});
  await playground.open();
  await openMoreOptions(phone);
  await phone.field('Follow button text').fill('Count me in');
  await phone.saveAutomation();

  await seller.receiveComment('price');
  await playground.flip('Follow');
  await playground.messages.getByRole('button', {name: 'Count me in'}).click();

  await expect(playground.messages.last()).toHaveText(PRICE_MESSAGE);
});
