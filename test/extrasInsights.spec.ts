import {expect, PRICE_MESSAGE, test} from './support';
import {openFromMenu, openMoreOptions} from './support/editor';

test('insights count replies, posts, words and failures, for one automation or all', async ({
  seller,
  playground,
  phone,
}) => {
  const {accountId} = await seller.automate();
  await seller.automate({accountId, triggerWords: ['link']});
  await seller.receiveComment('price');
  await seller.receiveComment('price again');
  await seller.receiveComment('price', {handle: 'aiko.plants'});
  await seller.receiveComment('link', {post: 1});
  await playground.open();

  await phone.tap('Insights');
  await expect(phone.find('group', 'Replies sent')).toHaveText(
    /^Replies sent3/,
  );
  await expect(phone.find('img', /^Chart of replies per day/)).toBeVisible();
  await expect(phone.find('group', 'Top posts')).toHaveText(
    /Lagoon mugs.*2.*bud vase.*1/,
  );
  await expect(phone.find('group', 'Not sent, by reason')).toContainText(
    'Already replied1',
  );

  await phone.tap('Close');
  await openFromMenu(phone, 'Insights', 'link');
  await expect(phone.find('group', 'Top words')).toHaveText('Top wordslink1');
});

test('insights show how many prompts became follows', async ({
  seller,
  playground,
  phone,
}) => {
  await seller.automate({requireFollow: true});
  await seller.receiveComment('price');
  await seller.receiveComment('price', {handle: 'aiko.plants'});
  await playground.open();
  await playground.flip('Follow');
  await playground.write('Done');
  await expect(playground.messages.last()).toHaveText(PRICE_MESSAGE);

  await openFromMenu(phone, 'Insights');

  await expect(
    phone.find('group', 'Prompts that became follows'),
  ).toContainText('1 of 2 people');
});

test('a counted link leads to the shop, and the click shows in insights', async ({
  page,
  seller,
  playground,
  phone,
}) => {
  const buttonUrl = 'https://shop.example/mugs';
  await seller.automate({buttonLabel: 'Buy', buttonUrl});
  await playground.open();
  await openMoreOptions(phone);
  await phone.find('switch', 'Count clicks').click();
  await phone.saveAutomation();
  await playground.comment('price');

  // Asked for as a phone would, since a headless browser counts as a link preview.
  const link = await playground.messages
    .getByRole('link', {name: 'Buy'})
    .getAttribute('href');
  const visit = await page.request.get(link!, {
    maxRedirects: 0,
    headers: {
      'user-agent':
        'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Mobile/15E148',
    },
  });
  expect(visit.headers().location).toBe(buttonUrl);

  await openFromMenu(phone, 'Insights');
  await expect(phone.find('group', 'Links opened')).toContainText(
    '1 click in all',
  );
});
