import {TEST_SELLER_EMAIL} from '@replywren/contract/dev/playground';
import {expect, PRICE_MESSAGE, test} from './support';

test('1. signing in on a fresh install shows the empty Accounts screen', async ({
  playground,
  phone,
}) => {
  await playground.open();
  await phone.signIn('ada@shop.example', () => playground.signInCode());

  await expect(phone.text('Connect an account to start')).toBeVisible();
});

test('2. a new automation appears Active on the list', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.connect();
  await playground.open();
  await expect(phone.text('No automations yet')).toBeVisible();

  await phone.draftAutomation('price', PRICE_MESSAGE);
  await phone.saveAutomation();

  await expect(phone.find('switch', 'Active: price')).toBeChecked();
  await expect(phone.text(/All posts/)).toBeVisible();
});

test('3. a comment with the word gets the message, and Activity shows Sent', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate();
  await playground.open();
  await phone.openTab('Activity');
  await expect(phone.text('No replies yet')).toBeVisible();

  await playground.comment('How much is the price?');

  await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
  await expect(phone.reply()).toContainText('How much is the price?');
  await expect(phone.reply()).toContainText('Sent');
});

test('4. "priceless" gets no message and leaves no event', async ({
  sandbox,
  seller,
  playground,
  phone,
}) => {
  await seller.automate();
  await playground.open();

  await playground.comment('priceless');
  await sandbox.idle();
  await playground.open();
  await phone.openTab('Activity');

  await expect(playground.comments).toHaveText(['mira.buys priceless']);
  await expect(playground.messages).toHaveCount(0);
  await expect(phone.text('No replies yet')).toBeVisible();
});

test('5. a button in the message opens its https link', async ({
  context,
  seller,
  playground,
  phone,
}) => {
  const link = 'https://shop.example/catalogue';
  await context.route(link, route => route.fulfill({body: 'Catalogue'}));
  await seller.connect();
  await playground.open();
  await phone.draftAutomation('price', PRICE_MESSAGE);
  await phone.find('switch', 'Add a button').click();
  await phone.field('Button label').fill('See the catalogue');
  await phone.field('Button link').fill(link);
  await phone.saveAutomation();

  await playground.comment('price');
  const opened = context.waitForEvent('page');
  await playground.messages
    .getByRole('link', {name: 'See the catalogue'})
    .click();

  await expect(await opened).toHaveURL(link);
});

test('6. someone who does not follow is asked to, then gets the message', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.connect();
  await playground.open();
  await phone.draftAutomation('price', PRICE_MESSAGE);
  await phone.find('switch', 'Ask to follow first').click();
  await phone.saveAutomation();
  await phone.openTab('Activity');

  await playground.comment('price');
  await expect(playground.messages).toHaveText([
    /for followers of @juniper.clay/,
  ]);
  await expect(phone.reply()).toContainText('Waiting for follow');

  await playground.flip('Follow');
  await playground.messages.getByRole('button', {name: 'I followed'}).click();

  await expect(playground.messages).toHaveText([
    /for followers/,
    PRICE_MESSAGE,
  ]);
  await expect(phone.reply()).toContainText('Sent');
});

test('7. a public reply appears under the comment', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.connect();
  await playground.open();
  await phone.draftAutomation('price', PRICE_MESSAGE);
  await phone.find('switch', 'Reply publicly').click();
  await phone.field('Public reply').fill('Look in your inbox!');
  await phone.saveAutomation();

  await playground.comment('price');

  await expect(playground.publicReplies).toHaveText([
    'juniper.clay Look in your inbox!',
  ]);
});

test('8. at the free limit a comment is skipped, and after buying Pro the next is sent', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate();
  await playground.open();
  await phone.openTab('Activity');
  await playground.run('Use up quota');

  await playground.comment('price');
  await expect(phone.reply()).toContainText(/Skipped.*Monthly limit reached/);
  await expect(playground.messages).toHaveCount(0);

  await phone.openTab('Automations');
  await phone.tap('See plans');
  await phone.tap('Buy Pro');
  await expect(phone.text('100 of 2,000 replies used')).toBeVisible();
  await phone.tap('Close');
  await phone.openTab('Activity');
  await playground.choose('Visitor', 'As Aiko Mori');
  await playground.comment('price');

  await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
  await expect(phone.reply('@aiko.plants')).toContainText('Sent');
});

test('9. with access revoked a reply fails, and the account needs reconnecting', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate();
  await playground.open();
  await phone.openTab('Activity');
  await playground.run('Revoke token');

  await playground.comment('price');

  await expect(phone.reply()).toContainText(/Failed.*Reconnect your account/);
  await phone.openTab('Accounts');
  await expect(phone.text('Needs reconnect')).toBeVisible();
});

test('10. saving without a message shows an error and saves nothing', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.connect();
  await playground.open();

  await phone.draftAutomation('price', '');
  await phone.tap('Save');

  await expect(phone.text('Write the message to send.')).toBeInViewport();
  expect(await seller.list('/automations')).toEqual([]);
});

test('11. a notification names the commenter', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.connect();
  await playground.open();
  await phone.draftAutomation('price', PRICE_MESSAGE);
  await phone.find('switch', 'Notify me').click();
  await Promise.all([playground.pushRegistered(), phone.saveAutomation()]);

  await playground.comment('price');

  await expect(phone.notification()).toContainText('@mira.buys');
});

test('12. deleting the account signs out, and signing in again shows an empty app', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate();
  await seller.receiveComment('price');
  await playground.open();
  await phone.openTab('Settings');

  await phone.tap('Delete account');
  const confirm = phone.dialogButton('Delete account');
  await expect(confirm).toBeDisabled();
  await phone.field('Type DELETE to confirm').fill('DELETE');
  await confirm.click();
  await phone.signIn(TEST_SELLER_EMAIL, () => playground.signInCode(2));

  await expect(phone.text('Connect an account to start')).toBeVisible();
  await phone.openTab('Automations');
  await expect(phone.text('No automations yet')).toBeVisible();
  await phone.openTab('Activity');
  await expect(phone.text('No replies yet')).toBeVisible();
});
