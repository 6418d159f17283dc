import {LIMITS} from '@replywren/contract';
import {visitEach} from '../../lib/Helpers/collections';
import {eventually, ok, openShop, startRig} from '../support';

/** Makes the call so many times, and counts the answers by status. */
const repeat = async (
  times: number,
  call: (turn: number) => Promise<{status: number}>,
) => {
  const counts: Record<number, number> = {};
  await visitEach([...Array(times).keys()], 10, async turn => {
    const {status} = await call(turn);
    counts[status] = (counts[status] ?? 0) + 1;
  });
  return counts;
};

describe('rate', () => {
  test('a user makes 600 calls a minute, at no cost to another', async () => {
    const rig = await startRig();
    const [busy, other] = [await rig.signIn(), await rig.signIn()];

    expect(await repeat(600, () => busy.get('/me'))).toEqual({200: 600});

    expect(await busy.get('/accounts')).toMatchObject({
      status: 429,
      headers: {'retry-after': expect.stringMatching(/^\d+$/)},
      body: {error: {code: 'rate_limited'}},
    });
    expect((await other.get('/me')).status).toBe(200);
  });

  test.each([
    ['/auth/code', '0', 429],
    ['/auth/session', '0', 429],
    ['/auth/session', '1', 400],
  ])(
    '%s takes 200 calls from a client; with TRUST_PROXY=%s a forwarded other gets %d',
    async (path, hops, status) => {
      const rig = await startRig({settings: {TRUST_PROXY: hops}});
      const from = (chain: string) =>
        rig.api.call('POST', path, {}, {'x-forwarded-for': chain});

      // The client writes the first address itself, and the proxy adds the last.
      const counts = await repeat(201, turn =>
        from(`192.0.2.${turn}, 198.51.100.1`),
      );

      expect(counts).toEqual({400: 200, 429: 1});
      expect((await from('198.51.100.2')).status).toBe(status);
    },
  );

  test('a client opens 600 secret links a minute', async () => {
    const rig = await startRig();

    expect(await repeat(601, turn => rig.api.get(`/exports/${turn}`))).toEqual({
      404: 600,
      429: 1,
    });
  });

  test('webhooks are never limited', async () => {
    const {meta} = await startRig();

    expect(
      await repeat(1500, () => meta.webhooks.replay('facebook', {})),
    ).toEqual({200: 1500});
  });
});

describe('size', () => {
  test.each([
    ['/auth/code', 10],
    ['/auth/session', 10],
    ['/automations', 1024],
    ['/webhooks/meta', 16 * 1024],
  ])('%s refuses a body over %d KiB', async (path, kibibytes) => {
    const seller = await (await startRig()).signIn();

    expect(
      await seller.post(path, ' '.repeat(kibibytes * 1024 + 1)),
    ).toMatchObject({
      status: 413,
      body: {error: {code: 'too_large'}},
    });
  });

  test('a webhook of 1,000 full-length comments fits, with every character escaped', async () => {
    const {meta, seller, shop} = await openShop('instagram');
    await shop.automate({anyComment: true});

    await shop.crowd(1000, 'é'.repeat(2200));

    expect(await meta.webhooks.redeliver()).toBe(0);
    expect(await seller.events()).toHaveLength(1000);
  });
});

describe('count', () => {
  test("a user's 21st socket closes their oldest", async () => {
    const seller = await (await startRig()).signIn();
    const sockets = [];

    while (sockets.length < 21) {
      sockets.push((await seller.listen()).socket);
    }

    const [oldest, ...others] = sockets;
    await eventually(() => expect(oldest!.connected).toBe(false));
    expect(others.every(socket => socket.connected)).toBe(true);
  });

  test('automations stop at the limit, also when saved at once', async () => {
    const {seller, shop} = await openShop('instagram');
    const save = () => seller.post('/automations', shop.draft());

    expect(await repeat(LIMITS.automationsPerUser + 5, save)).toEqual({
      201: LIMITS.automationsPerUser,
      400: 5,
    });
    expect((await save()).body.error.code).toBe('too_many_automations');
  });

  test("one user's automations cannot grow to fill the server's memory", async () => {
    const {seller, shop} = await openShop('facebook');
    const link = `https://shop.example/${'a'.repeat(280)}`;
    const postDetails = Array.from({length: LIMITS.posts}, (_, id) => ({
      postId: String(id),
      link,
    }));

    const counts = await repeat(20, () =>
      seller.post('/automations', shop.draft({postDetails})),
    );

    expect(counts).toEqual({201: expect.any(Number), 400: expect.any(Number)});
  });

  test('accounts stop at the limit, where one can still be reconnected', async () => {
    const {meta, seller, shop} = await openShop('facebook');
    const {ownerId} = shop.account;
    const pages = Array.from({length: LIMITS.accountsPerUser}, () =>
      meta.addAccount({platform: 'facebook', name: 'A Page', ownerId}),
    );
    const {ticket} = await seller.authorize(shop.account);
    const pick = (picked: typeof pages) =>
      seller.post(`/connections/${ticket}`, {
        externalIds: picked.map(page => page.id),
      });

    expect((await pick(pages)).body.error.code).toBe('too_many_accounts');
    await ok(pick(pages.slice(1)));
    await seller.connect(shop.account);

    expect(await seller.accounts()).toHaveLength(LIMITS.accountsPerUser);
  });
});
