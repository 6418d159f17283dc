import {parse} from 'csv-parse/sync';
import {ERRORS, HOUR, MESSAGE, ok, openShop} from '../support';

const rowsOf = ({text}: {text: string}): string[][] =>
  parse(text, {bom: true, from: 2});

const withAutomation = async () => {
  const scene = await openShop('facebook');
  await scene.shop.automate();
  return scene;
};

test('the CSV is one that a spreadsheet opens, with any text intact', async () => {
  const {seller, shop} = await withAutomation();
  const text = 'price, "por favor"\n价格 🧡';
  await shop.comment(text, {from: shop.visitor({name: 'José Miranda'})});

  const csv = await seller.get('/events.csv');

  expect(csv.headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': expect.stringMatching(/^attachment;.*\.csv/),
  });
  expect(csv.text).toMatch(/^\ufeff/);
  expect(rowsOf(csv)).toEqual([
    expect.arrayContaining(['José Miranda', text, MESSAGE, 'Sent']),
  ]);
});

test('formulas are kept as text', async () => {
  const {seller, shop} = await withAutomation();
  const formulas = ['=price(A1)', '+price', '-price', '@SUM(1) price'];
  for (const formula of formulas) {
    await shop.comment(formula, {from: shop.visitor({name: '=1+1'})});
  }

  expect(rowsOf(await seller.get('/events.csv')).reverse()).toEqual(
    formulas.map(formula => expect.arrayContaining([`'${formula}`, "'=1+1"])),
  );
});

test('it holds the whole log, or what the filters leave', async () => {
  const {meta, seller, shop} = await withAutomation();
  meta.script(shop.account, 'message', {error: ERRORS.blocked});
  await shop.crowd(1200);

  expect(rowsOf(await seller.get('/events.csv'))).toHaveLength(1200);
  expect(rowsOf(await seller.get('/events.csv', {status: 'failed'}))).toEqual([
    expect.arrayContaining(["This person doesn't accept messages"]),
  ]);
});

test('an export link gives a browser the filtered file, for a short while', async () => {
  const {rig, clock, seller, shop} = await withAutomation();
  await shop.comment();
  await shop.comment('price', {from: shop.visitor({name: 'Mira Holt'})});
  const exportLink = async () =>
    (await ok(seller.post('/exports', {search: 'mira'}))).url;
  const [fresh, stale] = [await exportLink(), await exportLink()];

  expect(fresh).not.toContain(seller.token);
  expect(rowsOf(await rig.api.get(fresh))).toEqual([
    expect.arrayContaining(['Mira Holt']),
  ]);

  await clock.advance(HOUR);
  expect((await rig.api.get(stale)).status).toBe(404);
});
