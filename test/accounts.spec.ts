import {expect, PRICE_MESSAGE, test} from './support';

test('only the Facebook Page that was picked is connected, and it answers comments', async ({
  seller,
  playground,
  phone,
}) => {
  await playground.open();
  await phone.tap('Connect Facebook Page');
  await phone.tap('Allow');
  await expect(phone.find('dialog').getByRole('checkbox')).toHaveCount(2);
  await phone.find('checkbox', 'Juniper Workshops').click();
  await phone.tap('Connect');
  await expect(phone.text('Connected')).toBeVisible();
  expect(await seller.list('/accounts')).toMatchObject([
    {name: 'Juniper Workshops'},
  ]);

  await phone.draftAutomation('price', PRICE_MESSAGE);
  await phone.saveAutomation();
  await phone.openTab('Activity');
  await playground.choose('Shop account', 'Facebook: Juniper Workshops');
  await playground.comment('Price please');

  await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
  await expect(phone.reply('Mira Holt')).toContainText('Sent');
});

test('a refused login connects nothing, and can be tried again', async ({
  seller,
  playground,
  phone,
}) => {
  await playground.open();
  await phone.tap('Connect Instagram');
  await phone.tap('Cancel');

  await expect(phone.text(/The login was cancelled/)).toBeVisible();
  expect(await seller.list('/accounts')).toEqual([]);

  await phone.tap('Connect Instagram');
  await phone.tap('Allow');
  await expect(phone.text('Connected')).toBeVisible();
});

test('a login that withholds a permission says what is needed', async ({
  seller,
  playground,
  phone,
}) => {
  await playground.open();
  await phone.tap('Connect Instagram');
  await phone.find('checkbox', /messages/).uncheck();
  await phone.tap('Allow');

  await expect(phone.text(/leave every permission on/)).toBeVisible();
  expect(await seller.list('/accounts')).toEqual([]);
});

test.describe('with a working automation', () => {
  test.beforeEach(async ({seller, playground, phone}) => {
    await seller.automate();
    await playground.open();
    await phone.openTab('Accounts');
  });

  test('disconnecting pauses it, and reconnecting offers to resume it', async ({
    playground,
    phone,
  }) => {
    await phone.tap('Disconnect @juniper.clay');
    await phone.dialogButton('Disconnect').click();
    await expect(phone.text('Connect an account to start')).toBeVisible();
    await phone.openTab('Automations');
    await expect(phone.text('Paused')).toBeVisible();

    await phone.openTab('Accounts');
    await phone.tap('Connect Instagram');
    await phone.tap('Allow');
    await phone.tap('Resume it');
    await phone.openTab('Automations');
    await expect(phone.text('Active')).toBeVisible();
    await playground.comment('price');

    await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
  });

  test('swiping the account asks whether to disconnect it', async ({
    page,
    phone,
  }) => {
    const {x, y, width} = (await phone.text('@juniper.clay').boundingBox())!;

    await page.mouse.move(x + width, y);
    await page.mouse.down();
    await page.mouse.move(x, y, {steps: 10});
    await page.mouse.up();

    await expect(phone.text('Disconnect @juniper.clay?')).toBeVisible();
  });

  test('removing the app on the platform tells the seller, who reconnects', async ({
    playground,
    phone,
  }) => {
    await playground.run('Remove app');

    await expect(phone.text('Needs reconnect')).toBeVisible();
    await playground.openTab('Mailbox');
    await expect(playground.backstage).toContainText('@juniper.clay');

    await phone.tap('Reconnect @juniper.clay');
    await phone.tap('Allow');
    await expect(phone.text('Connected')).toBeVisible();
    await playground.comment('price');

    await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
  });
});
