import {expect, PRICE_MESSAGE, test} from './support';

test('a newcomer gets a first message by doing only what the page says', async ({
  page,
  playground,
  phone,
}) => {
  await playground.open();
  await expect(playground.nextStep).toContainText('Sign in with one click');
  await page.getByRole('button', {name: 'Sign in as the test seller'}).click();

  await expect(playground.nextStep).toContainText(
    'Connect Instagram, then Allow',
  );
  await phone.tap('Connect Instagram');
  await phone.tap('Allow');

  await expect(playground.nextStep).toContainText('tap New automation');
  await phone.draftAutomation('price', 'Hello from the kiln');
  await phone.saveAutomation();

  await expect(playground.nextStep).toContainText('a comment with price in it');
  await page.getByRole('button', {name: 'How much is the price?'}).click();

  await expect(playground.messages).toHaveText(['Hello from the kiln']);
  await expect(playground.nextStep).toContainText('The buyer got your message');
});

test('a newcomer whose first comment gets no message is told why', async ({
  seller,
  playground,
}) => {
  const {id: accountId} = await seller.connect('Juniper Workshops');
  await seller.automate({accountId, message: 'It is {price}'});
  await playground.open();

  await playground.comment('price');

  await expect(playground.nextStep).toContainText('No price or link set');
});

test('a post published later is watched too', async ({
  page,
  seller,
  playground,
}) => {
  await seller.automate();
  await playground.open();

  await playground.run('Publish a post');
  await expect(page.getByRole('log', {name: 'Post'})).toContainText('teapot');
  await playground.comment('price');

  await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
});

test('markup in a comment or a message stays text on both sides', async ({
  seller,
  playground,
  phone,
}) => {
  const markup = '<b>price</b> & <img src=x>';
  await seller.automate({message: markup});
  await playground.open();
  await phone.openTab('Activity');

  await playground.comment(markup);

  await expect(playground.comments).toContainText(markup);
  await expect(playground.messages).toHaveText([markup]);
  await expect(phone.reply()).toContainText(markup);
});

test('a control that cannot act says why', async ({playground}) => {
  await playground.open();
  await playground.openTab('Shop');

  await playground.backstage.getByRole('button', {name: 'Use up'}).click();

  await expect(playground.backstage.getByRole('alert')).toHaveText(
    'Connect juniper.clay first.',
  );
});
