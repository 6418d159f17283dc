import {expect, PRICE_MESSAGE, test} from './support';
import {openFromMenu} from './support/editor';

test('a pasted list becomes chips, and a word not yet added is saved too', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.connect();
  await playground.open();
  await phone.draftAutomation('price, cost, how much', PRICE_MESSAGE);
  await expect(phone.button(/^Remove/)).toHaveText(['price', 'cost']);
  await phone.saveAutomation();

  await playground.comment('How much?');

  await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
});

test('chosen posts are the only ones answered', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.connect();
  await playground.open();
  await phone.draftAutomation('price', PRICE_MESSAGE);
  await phone.find('radio', 'Choose posts').click();
  await phone.find('checkbox', /bud vase/).click();
  await phone.tap('Done');
  await phone.saveAutomation();

  await seller.receiveComment('price of the mugs?');
  await seller.receiveComment('price of the vase?', {post: 1});

  await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
  await phone.openTab('Activity');
  await expect(phone.reply()).toHaveText([/price of the vase/]);
});

test('the picker pages through a long history with few tiles mounted', async ({
  sandbox,
  seller,
  playground,
  phone,
}) => {
  const account = sandbox.meta.world.accounts.get(seller.shop().id)!;
  await seller.automate();
  await playground.open();
  await openFromMenu(phone, 'Edit');
  for (let age = 1; age <= 300; age++) {
    sandbox.meta.addPost(account, {
      caption: `Archive ${age}`,
      createdAt: Date.UTC(2020, 0, -age),
    });
  }
  await phone.find('radio', 'Choose posts').click();
  await phone.find('checkbox', /Lagoon mugs/).click();

  const oldest = phone.find('checkbox', 'Archive 300');
  await expect(async () => {
    await oldest.page().mouse.wheel(0, 5000);
    await expect(oldest).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});
  await oldest.click();

  await expect(phone.find('dialog', 'Choose posts')).toContainText(
    '2 posts chosen',
  );
  expect(await phone.find('checkbox').count()).toBeLessThan(100);
});

test('Save scrolls to the first problem, wherever the seller is', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate();
  await playground.open();
  await openFromMenu(phone, 'Edit');
  await phone.field('Message').fill('😍'.repeat(251));
  await expect(phone.text('1,004 / 1,000')).toBeVisible();
  await phone.tap('More options');
  await phone.field('Excluded words').fill('???');

  await phone.tap('Save');
  await expect(phone.text(/^Too long to send/)).toBeInViewport();

  await phone.field('Message').fill(PRICE_MESSAGE);
  await phone.tap('More options');
  await phone.tap('Save');
  await expect(phone.text(/^Each word needs a letter/)).toBeInViewport();
  await expect(phone.field('Excluded words')).toBeFocused();
});

test('the preview shows what the visitor then gets', async ({
  seller,
  playground,
  phone,
}) => {
  const long = 'Thrown by hand. '.repeat(41).trim();
  const sent = `${long} Shop: https://shop.example/mugs`;
  await seller.connect();
  await playground.open();
  await phone.draftAutomation('price', long);
  await phone.find('switch', 'Add a button').click();
  await phone.field('Button link').fill('shop.example/mugs');
  await phone.field('Button label').fill('Shop');
  await expect(phone.field('Button link')).toHaveValue(
    'https://shop.example/mugs',
  );
  await expect(phone.find('group', 'What they will see')).toContainText(sent);
  await phone.saveAutomation();

  await playground.comment('price');

  await expect(playground.messages).toHaveText([sent]);
});

test('a discarded change is not sent', async ({seller, playground, phone}) => {
  await seller.automate();
  await playground.open();
  await openFromMenu(phone, 'Edit');
  await phone.field('Message').fill('Never mind');
  await phone.tap('Close');
  await phone.tap('Discard');
  await expect(phone.field('Message')).toBeHidden();

  await playground.comment('price');

  await expect(playground.messages).toHaveText([PRICE_MESSAGE]);
});

test('deleting asks once, even with unsaved changes', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate();
  await playground.open();
  await openFromMenu(phone, 'Edit');
  await phone.field('Message').fill('Never mind');
  await phone.tap('Delete automation');
  await phone.tap('Delete');

  await expect(phone.text('No automations yet')).toBeVisible();
});
