import {expect, PRICE_MESSAGE, test} from './support';
import {openFromMenu, openMoreOptions} from './support/editor';

test('an excluded word keeps a comment from being answered', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate();
  await playground.open();
  await openMoreOptions(phone);
  await phone.field('Excluded words').fill('refund');
  await phone.field('Try a comment').fill('Refund the price');
  await expect(phone.text('“refund” is an excluded word')).toBeVisible();
  await phone.saveAutomation();

  await seller.receiveComment('Refund the price', {post: 1});
  await seller.receiveComment('price?');

  await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
  await phone.openTab('Activity');
  await expect(phone.reply()).toHaveText([/price\?/]);
});

test('any-comment mode needs no word', async ({seller, playground, phone}) => {
  await seller.connect();
  await playground.open();
  await phone.draftAutomation('', 'Thank you!');
  await phone.tap('More options');
  await phone.find('switch', 'Answer any comment').click();
  await phone.saveAutomation();

  await playground.comment('Lovely glaze');

  await expect(playground.messages).toHaveText(['Thank you!']);
});

test('"My next post" answers on that post alone', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate();
  await playground.open();
  await openMoreOptions(phone);
  await phone.find('switch', 'My next post').click();
  await phone.saveAutomation();

  await seller.receiveComment('price of the old one?');
  await playground.run('Publish a post');
  await seller.receiveComment('price of the new one?');

  await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
  await openFromMenu(phone, 'Edit');
  await phone.tap('1 post chosen');
  await expect(phone.find('checkbox', /Moss teapot/)).toBeChecked();
});

test('a duplicate moves to a Page without its posts and follow requirement', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate({
    requireFollow: true,
    scope: 'selected',
    postIds: [seller.shop().posts[0]!.id],
  });
  await seller.connect('Juniper Clay');
  await playground.open();
  await openFromMenu(phone, 'Edit');
  await phone.tap('Duplicate');
  await expect(phone.find('heading', 'New automation')).toBeVisible();
  await phone.find('radio', 'Juniper Clay, Facebook Page').click();
  await expect(phone.find('switch', 'Ask to follow first')).toBeDisabled();
  await phone.tap('No posts chosen');
  await phone.find('checkbox', /Lagoon mugs/).click();
  await phone.tap('Done');
  await phone.saveAutomation();
  await expect(phone.button(/^More for price/)).toHaveCount(2);

  await playground.choose('Shop account', 'Facebook: Juniper Clay');
  await playground.comment('price');

  await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
});

test('the trial box names the automation that would win, and adds a near miss', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate({name: 'Older'});
  await playground.open();
  await phone.draftAutomation('price', 'From the newer one');
  await phone.tap('More options');

  await phone.field('Try a comment').fill('price?');
  await expect(phone.text(/“Older” would answer instead/)).toBeVisible();
  await phone.field('Try a comment').fill('prise?');
  await phone.tap('Add “prise”');
  await expect(phone.text(/^This gets your message/)).toBeVisible();
  await phone.saveAutomation();

  await playground.comment('prise?');

  await expect(playground.messages).toHaveText(['From the newer one']);
});

test('real comments are judged, a near miss is added, and the ticked are answered', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.receiveComment('priceee');
  await seller.receiveComment('Lovely', {handle: 'aiko.plants'});
  await seller.automate();
  await seller.receiveComment('price', {handle: 'tomas_at_home'});
  await playground.open();
  await openFromMenu(phone, 'Recent comments');
  const groups = phone.find('heading', /\d$/);
  await expect(groups).toHaveText(['Nearly match1', 'No match1', 'Answered1']);

  await phone.tap('Add “priceee” as a trigger word');
  await phone.tap('Tick all: Match');
  await phone.tap('Answer 1 comment');
  await expect(playground.messages).toHaveCount(0);
  await phone.tap('Send');

  await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
  await expect(phone.find('heading', 'Answered 2')).toBeVisible();
});
