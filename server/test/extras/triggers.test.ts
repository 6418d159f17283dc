import {PLATFORMS} from '@replywren/contract';
import {MESSAGE, openShop, SECOND} from '../support';

const ANY_COMMENT = {anyComment: true, triggerWords: []};

describe.each(PLATFORMS)('on %s', platform => {
  test.each([{}, ANY_COMMENT])(
    'an excluded word, as a whole word, stops a match: %j',
    async fields => {
      const {seller, shop} = await openShop(platform);
      await shop.automate({...fields, excludedWords: ['scam']});

      await shop.comment('That price is a SCAM!');
      await shop.comment('The price of the scampi dish?');

      expect(await seller.events()).toMatchObject([
        {commentText: 'The price of the scampi dish?'},
      ]);
    },
  );

  test('a comment that one automation excludes is left to the next', async () => {
    const {clock, shop} = await openShop(platform);
    await shop.automate({excludedWords: ['wholesale']});
    await clock.advance(SECOND);
    await shop.automate({message: 'Ask for our trade list.'});

    expect((await shop.comment('wholesale price')).texts()).toEqual([
      'Ask for our trade list.',
    ]);
  });

  test('"any comment" answers top-level comments, a sticker too, and no replies', async () => {
    const {shop} = await openShop(platform);
    await shop.automate(ANY_COMMENT);

    const top = await shop.comment('Lovely');
    const sticker = await shop.comment(null);
    const nested = await shop.comment('Agreed', {parent: top.comment});

    expect(await top.event()).toMatchObject({status: 'sent', matchedWord: ''});
    expect(sticker.texts()).toEqual([MESSAGE]);
    expect(await nested.event()).toBeUndefined();
  });
});
