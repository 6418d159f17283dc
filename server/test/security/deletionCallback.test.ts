import {PLATFORMS} from '@replywren/contract';
import {APPS} from '../../dev/meta';
import {signedRequest} from '../meta/samples';
import {MESSAGE, openShop} from '../support';
import {foundOnDisk, inDatabase} from './storage';

describe.each(PLATFORMS)("Meta's deletion request on %s", platform => {
  test("erases that identity's token, profile and log, and nothing else of the user", async () => {
    const {
      rig,
      meta,
      seller,
      shop: kept,
    } = await openShop(platform, {database: 'file'});
    const erased = await seller.openShop(platform, {name: 'leaving.pots'});
    await seller.buy('pro');
    await Promise.all([kept.automate(), erased.automate()]);
    await kept.comment();
    const {person} = await erased.comment('price of the jug?');
    const sealedToken = inDatabase(rig.databasePath, db =>
      db
        .prepare('SELECT sealed_token FROM accounts WHERE id = ?')
        .pluck()
        .get(erased.id),
    );
    const {id, ownerId, name} = erased.account;
    const traces = [
      String(sealedToken),
      id,
      ownerId,
      name,
      person.id,
      'the jug',
    ];
    expect(foundOnDisk(rig.databasePath, traces)).toEqual(traces);

    await meta.requestDeletion(erased.account);

    expect(foundOnDisk(rig.databasePath, traces)).toEqual([]);
    expect(await seller.me()).toMatchObject({tier: 'pro', repliesUsed: 2});
    expect(await seller.accounts()).toMatchObject([
      {id: kept.id, status: 'connected'},
    ]);
    expect(await seller.events()).toMatchObject([{accountId: kept.id}]);
    expect(await seller.automations()).toMatchObject([
      {message: MESSAGE},
      {message: MESSAGE},
    ]);
  });

  test('is answered with a code and a page that says it is done', async () => {
    const {rig, meta, shop} = await openShop(platform);

    const answer = JSON.parse((await meta.requestDeletion(shop.account)).body);

    expect(answer.confirmation_code).toMatch(/^[a-z\d]{20,}$/);
    const {text} = await rig.api.get(answer.url);
    expect(text).toContain(answer.confirmation_code);
    expect(text).toContain('Completed on 2027-03-10');
    expect(text).not.toContain('In progress');
    expect((await rig.api.get(`${answer.url}0`)).status).toBe(404);
  });
});

test.each([
  ['data-deletion', 'a guessed', 'a-guess', 400],
  ['deauthorize', 'a guessed', 'a-guess', 400],
  ['data-deletion', "the other platform's", APPS.facebook.secret, 200],
  ['deauthorize', "the other platform's", APPS.facebook.secret, 200],
])(
  '%s signed with %s secret touches nothing',
  async (callback, _name, secret, status) => {
    const {rig, shop} = await openShop('instagram');
    const payload = JSON.stringify({
      algorithm: 'HMAC-SHA256',
      user_id: shop.account.ownerId,
    });
    const form = new URLSearchParams({
      signed_request: signedRequest(secret, payload),
    });

    expect(
      await rig.api.post(`/webhooks/meta/${callback}`, form),
    ).toMatchObject({status});
    expect(await shop.connection()).toMatchObject({status: 'connected'});
  },
);
