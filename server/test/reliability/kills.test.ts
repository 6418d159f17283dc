import {setTimeout as sleep} from 'node:timers/promises';
import type {Answer, CallKind, Comment} from '../../dev/meta';
import {eventually, openShop, SECOND} from '../support';
import {audit, countLookUps} from './audit';
import {REPLYING_PUBLICLY} from './mishaps';

const BURST = 60;

/** When the server dies, one of these calls has taken effect and one has not. */
const CUT_SHORT: Answer[] = [
  {connection: 'hang', delivered: true},
  {connection: 'hang'},
];

test('killed again and again during a burst, the server loses, doubles and misreports nothing', async () => {
  const {rig, meta, seller, shop} = await openShop('instagram', {built: true});
  const shops = [shop, await seller.openShop('facebook')];
  await rig.admin('grant', seller.email, 'pro');
  await Promise.all(shops.map(each => each.automate(REPLYING_PUBLICLY)));

  /** Resolves once each account is in the middle of its `nth` next call. */
  const reach = (kind: CallKind, nth: number) =>
    Promise.all(
      shops.map(({account}) => {
        meta.script(account, kind, ...Array(nth).fill({}), ...CUT_SHORT);
        return new Promise(resolve =>
          meta.always(account, kind, call => {
            resolve(call);
            return {};
          }),
        );
      }),
    );

  const comments: Comment[] = [];
  for (const [kind, nth] of [
    ['message', 5],
    ['publicReply', 20],
    ['message', 40],
  ] as const) {
    const reached = reach(kind, nth);
    const burst = Array.from({length: BURST}).flatMap(() =>
      shops.map(({post}) => meta.comment(post, 'price?')),
    );
    await reached;
    await rig.kill();
    comments.push(...(await Promise.all(burst)));
    await rig.startServer();
    await eventually(async () =>
      expect(await meta.webhooks.redeliver()).toBe(0),
    );
  }

  // Look-ups begin 10 s after a start and come one a second, in real time.
  const events = await eventually(async () => {
    await sleep(SECOND);
    const log = await seller.events();
    expect(
      log.filter(
        event => !event.failureCode && event.publicReplyStatus === 'none',
      ),
    ).toEqual([]);
    return log;
  }, 120 * SECOND);

  expect(await audit(meta, seller, comments)).toEqual([]);
  // On a slow machine a later kill can cut a second try short, and there is no third.
  const unanswered = events
    .filter(event => event.publicReplyStatus !== 'sent')
    .map(event => meta.world.comments.get(event.commentId));
  expect(unanswered.filter(comment => countLookUps(meta, comment) < 2)).toEqual(
    [],
  );
}, 180_000);
