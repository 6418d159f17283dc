import {readFile} from 'node:fs/promises';
import {parse} from 'csv-parse/sync';
import {expect, type Phone, test} from './support';

/** A recycling list keeps its rows in no particular order in the page. */
const expectListed = (phone: Phone, handles: string[]) =>
  expect
    .poll(async () =>
      (
        await phone
          .text(/^@[\w.]+$/)
          .filter({visible: true})
          .allInnerTexts()
      ).sort(),
    )
    .toEqual(handles);

const filterBy = async (phone: Phone, filter: RegExp, choice: string) => {
  await phone.tap(filter);
  await phone.find('radio', choice).click();
};

test.beforeEach(async ({seller, playground, phone}) => {
  const {accountId} = await seller.automate({name: 'Prices'});
  await seller.automate({
    accountId,
    name: 'Glaze guide',
    triggerWords: ['guide'],
    requireFollow: true,
  });
  await seller.receiveComment('=price, "por favor" ☕', {handle: 'ana'});
  await seller.receiveComment('guide', {handle: 'ben'});
  await seller.receiveComment('price', {handle: 'joana'});
  await playground.open();
  await phone.openTab('Activity');
  await expectListed(phone, ['@ana', '@ben', '@joana']);
});

test('the status and automation filters narrow the log together', async ({
  phone,
}) => {
  await filterBy(phone, /^Automation:/, 'Prices');
  await expectListed(phone, ['@ana', '@joana']);

  await filterBy(phone, /^Status:/, 'Waiting for follow');
  await expect(phone.text('No replies match')).toBeVisible();

  await filterBy(phone, /^Automation:/, 'All automations');
  await expectListed(phone, ['@ben']);
});

test('search finds any part of a handle, among new replies too', async ({
  seller,
  phone,
}) => {
  await phone.field('Search by name').fill('ANA');
  await expectListed(phone, ['@ana', '@joana']);

  await seller.receiveComment('price', {handle: 'cai'});
  await seller.receiveComment('price', {handle: 'hana'});

  await expectListed(phone, ['@ana', '@hana', '@joana']);
});

test('the export holds the filtered log, with a formula kept as text', async ({
  page,
  phone,
}) => {
  await filterBy(phone, /^Status:/, 'Sent');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.tap('Export as CSV'),
  ]);

  expect(download.suggestedFilename()).toMatch(/\.csv$/);
  expect(
    parse(await readFile(await download.path()), {bom: true, from: 2}),
  ).toEqual([
    expect.arrayContaining(['joana', 'Sent']),
    expect.arrayContaining(['ana', `'=price, "por favor" ☕`]),
  ]);
});

test('new replies do not move the list under someone who has scrolled', async ({
  page,
  seller,
  playground,
  phone,
}) => {
  for (let number = 1; number <= 20; number++) {
    await seller.receiveComment('price', {handle: `buyer${number}`});
  }
  await playground.open();
  await phone.openTab('Activity');
  await phone.reply('@buyer20').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(phone.reply('@ana')).toBeInViewport({ratio: 1, timeout: 1000});
  }).toPass();
  // Hovering waits for the row to come to rest.
  await phone.reply('@ana').hover();
  const place = await phone.reply('@ana').boundingBox();

  await seller.receiveComment('price', {handle: 'latecomer'});

  await expect(phone.button('1 new reply')).toBeVisible();
  expect(await phone.reply('@ana').boundingBox()).toEqual(place);
  await phone.tap('1 new reply');
  await expect(phone.reply('@latecomer')).toBeInViewport();
});
