import type {TrialResult} from '@replywren/contract';
import {ok, openShop, SECOND} from '../support';

const withEditor = async () => {
  const scene = await openShop('instagram');
  const tryOut = (text: string, fields?: object, automationId?: string) =>
    ok(
      scene.seller.post<TrialResult>('/automations/try', {
        text,
        draft: scene.shop.draft(fields),
        automationId,
      }),
    );
  return {...scene, tryOut};
};

test('a typed comment is judged against the draft, which is not saved', async () => {
  const {seller, tryOut} = await withEditor();

  expect(await tryOut('The PRICE?')).toEqual({
    verdict: 'match',
    word: 'price',
    excludedBy: null,
    winner: null,
  });
  expect(await tryOut('prise')).toMatchObject({
    verdict: 'near_miss',
    word: 'prise',
  });
  expect(await tryOut('Lovely')).toMatchObject({
    verdict: 'no_match',
    word: null,
  });
  expect(await tryOut('Lovely', {anyComment: true})).toMatchObject({
    verdict: 'match',
  });
  expect(await seller.automations()).toEqual([]);
});

test('it names the excluded word that stops a match', async () => {
  const {tryOut} = await withEditor();

  expect(
    await tryOut('That price is a scam', {excludedWords: ['scam']}),
  ).toMatchObject({
    verdict: 'no_match',
    excludedBy: 'scam',
  });
});

test('it says when another automation would win', async () => {
  const {clock, seller, shop, tryOut} = await withEditor();
  const older = await shop.automate({name: 'Everything'});
  await clock.advance(SECOND);
  const winner = async (fields?: object, id?: string) =>
    (await tryOut('price', fields, id)).winner;
  const chosen = {scope: 'selected' as const, postIds: [shop.post.id]};

  expect(await winner()).toEqual({
    id: older.id,
    name: 'Everything',
    onSomePosts: false,
  });
  expect(await winner(chosen)).toBeNull();
  expect(await winner({}, older.id)).toBeNull();

  const specific = await shop.automate({name: 'Mugs', ...chosen});
  expect(await winner({}, older.id)).toEqual({
    id: specific.id,
    name: 'Mugs',
    onSomePosts: true,
  });

  await seller.edit(specific, {active: false});
  expect(await winner({}, older.id)).toBeNull();
});
