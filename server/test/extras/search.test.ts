import {ERRORS, openShop} from '../support';

test('the log is searched by any part of a handle, as people type it', async () => {
  const {meta, seller, shop} = await openShop('instagram');
  const page = await seller.openShop('facebook');
  await Promise.all([shop.automate(), page.automate()]);
  for (const name of ['mira_buys', 'miraxbuys', 'tom']) {
    await shop.comment('price', {from: shop.visitor({name})});
  }
  meta.script(page.account, 'message', {error: ERRORS.blocked});
  await page.comment('price', {from: page.visitor({name: 'José Miranda'})});
  const found = async (search: string, filters?: object) =>
    (await seller.events({search, ...filters})).map(
      event => event.commenterHandle,
    );

  expect(await found('MIRA')).toEqual([
    'José Miranda',
    'miraxbuys',
    'mira_buys',
  ]);
  expect(await found('mira', {status: 'failed'})).toEqual(['José Miranda']);
  expect(await found('jose')).toEqual(['José Miranda']);
  expect(await found(' @to ')).toEqual(['tom']);
  expect(await found('a_b')).toEqual(['mira_buys']);
  expect(await found('%')).toEqual([]);
  expect(await found('"price')).toEqual([]);
});
