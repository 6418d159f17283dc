import {expect, PRICE_MESSAGE, test} from './support';

test('people who missed out at the limit are answered after an upgrade, once asked', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate();
  await playground.open();
  await playground.run('Use up quota');
  await playground.comment('price');
  await seller.receiveComment('price?', {handle: 'aiko.plants'});
  await expect(phone.text(/^2 people missed your reply/)).toBeVisible();

  await phone.tap('See plans');
  await phone.tap('Buy Pro');
  await expect(phone.text(/^Pro plan/)).toBeVisible();
  await phone.tap('Close');
  await expect(
    phone.text(/^2 people who missed .* can be answered now/),
  ).toBeVisible();
  await expect(playground.messages).toHaveCount(0);
  await phone.tap('Open waiting list');
  await expect(phone.reply('@aiko.plants')).toContainText('days left');
  await phone.tap('Answer 2 people now');

  await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
  await expect
    .poll(() => seller.list('/events', {status: 'sent'}))
    .toHaveLength(2);
});

test('someone who blocks messages shows as Failed, with what to do', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate();
  await playground.open();
  await playground.flip('Block');

  await playground.comment('price');
  await phone.openTab('Activity');
  await phone.reply().click();

  await expect(phone.text("This person doesn't accept messages")).toBeVisible();
  await expect(phone.text(/ask them to write first/)).toBeVisible();
});

test('a typed reply does for the follow button', async ({
  seller,
  playground,
}) => {
  await seller.automate({requireFollow: true});
  await seller.receiveComment('price');
  await playground.open();

  await playground.flip('Follow');
  await playground.write('Done!');

  await expect(playground.messages).toHaveText([
    /for followers/,
    PRICE_MESSAGE,
  ]);
});

test('a refused button goes out as text, and the account says so', async ({
  seller,
  playground,
  phone,
}) => {
  const buttonUrl = 'https://shop.example/mugs';
  await seller.automate({buttonLabel: 'Order', buttonUrl});
  await playground.open();
  await playground.flip('Refuse buttons');

  await playground.comment('price');

  await expect(playground.messages).toContainText(buttonUrl);
  await expect(playground.messages.getByRole('link')).toHaveCount(0);
  await phone.openTab('Accounts');
  await expect(phone.find('switch', 'Send links as text')).toBeChecked();
});

test('a throttled reply stays Queued, and goes out on a later try', async ({
  sandbox,
  seller,
  playground,
  phone,
}) => {
  await seller.automate();
  await playground.open();
  await phone.openTab('Activity');
  await playground.flip('Throttle');

  await playground.comment('price');
  await sandbox.idle();
  await expect(phone.reply()).toContainText('Queued');
  await playground.flip('Throttle');

  // On a slow machine the first retry is refused too, and the next takes a minute.
  await expect(phone.reply()).toContainText('Sent', {timeout: 90_000});
});

test.describe('at a pace of two replies an hour', () => {
  test.use({serverSettings: {HOURLY_REPLY_CAP: '2'}});

  test('a banner says how many wait, and for about how long', async ({
    seller,
    playground,
    phone,
  }) => {
    await seller.automate();
    await playground.open();
    await expect(phone.text('No replies this month')).toBeVisible();

    for (const handle of ['ana', 'ben', 'cai', 'dev', 'eli', 'fay']) {
      await seller.receiveComment('price', {handle});
    }

    await expect(phone.text('4 waiting, about 2 h')).toBeVisible();
    await expect(phone.text('2 replies this month')).toBeVisible();
  });
});

test.describe('with a catch-up every second', () => {
  test.use({serverSettings: {SWEEP_SECONDS: '1'}});

  test('a comment whose webhook was dropped is answered all the same', async ({
    page,
    seller,
    playground,
  }) => {
    await seller.automate();
    await playground.open();
    await playground.flip('Drop the next webhook');

    await playground.comment('price');

    await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
    await expect(page.getByRole('switch', {name: 'Drop'})).not.toBeChecked();
  });
});
