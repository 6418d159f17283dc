import type {Context} from '../../lib/Services/context';
import {createApp} from '../../routes/app';
import {Api, ERRORS, ok, type Rig, type Seller, startRig} from '../support';
import {type Call, ON_A_RECORD, ON_THE_CALLER, PUBLIC} from './routeTable';
import {allRows} from './storage';

const PRIVATE = [
  ...new Set([...ON_THE_CALLER, ...ON_A_RECORD].map(([route]) => route)),
];

const routesOf = (router: any): string[] =>
  (router.stack ?? []).flatMap(({route, handle}: any) =>
    route
      ? Object.keys(route.methods).map(
          method => `${method.toUpperCase()} ${route.path}`,
        )
      : routesOf(handle),
  );

const send = (api: Api, route: string, {params, query, body}: Call = {}) => {
  const [method, pattern] = route.split(' ') as [string, string];
  const path = pattern.replace(/:(\w+)/g, (_, name) => params?.[name] ?? name);
  return api.call(method, `${path}?${new URLSearchParams(query)}`, body);
};

/** A user with a reply that waits for a release, a sent one and a backlog. */
const establish = async (rig: Rig, name: string) => {
  const seller = await rig.signIn(`${name}@shop.example`);
  await seller.registerPhone();
  const shop = await seller.openShop('instagram');
  const automation = await shop.automate({name});
  rig.meta.script(shop.account, 'message', {error: ERRORS.messagesOff});
  const listed = await shop.comment();
  await shop.crowd(2);
  const offered = rig.meta.addAccount({platform: 'facebook', name});
  const records = {
    accountId: shop.id,
    postId: shop.post.id,
    automationId: automation.id,
    eventId: (await listed.event())!.id,
    commentId: listed.comment.id,
    ticket: (await seller.authorize(offered)).ticket!,
    offeredId: offered.id,
  };
  return {seller, records};
};

const twoUsers = async () => {
  const rig = await startRig({
    database: 'file',
    settings: {HOURLY_REPLY_CAP: '2'},
  });
  return {
    rig,
    owner: await establish(rig, 'owner'),
    stranger: await establish(rig, 'stranger'),
  };
};

const everythingShownTo = (seller: Seller) =>
  Promise.all(
    [
      '/me',
      '/accounts',
      '/automations',
      '/events',
      '/waiting-list',
      '/backlog',
    ].map(path => ok(seller.get(path))),
  );

test('the table knows every route that the server has', () => {
  const {router} = createApp({settings: {}} as Context);

  expect(routesOf(router).sort()).toEqual([...PUBLIC, ...PRIVATE].sort());
});

test.each([undefined, 'a-guess'])(
  'with the token %p, every route that is not public is 401',
  async token => {
    const api = new Api((await startRig()).url, token);

    for (const route of PRIVATE) {
      const {status} = await send(api, route);
      expect({route, status}).toEqual({route, status: 401});
    }
  },
);

test.each(ON_THE_CALLER)(
  "%s neither shows nor changes another user's data",
  async (route, call) => {
    const {rig, owner, stranger} = await twoUsers();
    const before = await everythingShownTo(owner.seller);
    expect(before).not.toContainEqual(expect.objectContaining({items: []}));

    const {status, text, body} = await send(
      stranger.seller,
      route,
      call(owner.records, stranger.records),
    );
    await rig.settle();

    expect(status).toBeLessThan(300);
    const shown = body?.url ? (await rig.api.get(body.url)).text : text;
    const traces = [
      'owner',
      owner.seller.user.id,
      ...Object.values(owner.records),
    ];
    expect(traces.filter(trace => shown.includes(trace))).toEqual([]);
    expect(await everythingShownTo(owner.seller)).toEqual(before);
  },
);

test.each(ON_A_RECORD)(
  "%s finds the caller's record, and not another user's",
  async (route, call) => {
    const {rig, owner, stranger} = await twoUsers();
    const before = allRows(rig.databasePath);

    const refused = await send(
      stranger.seller,
      route,
      call(owner.records, stranger.records),
    );
    await rig.settle();

    expect(refused).toMatchObject({
      status: 404,
      body: {error: {code: 'not_found'}},
    });
    expect(allRows(rig.databasePath)).toEqual(before);
    await ok(send(owner.seller, route, call(owner.records, owner.records)));
  },
);
