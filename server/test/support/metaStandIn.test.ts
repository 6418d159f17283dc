import path from 'node:path';
import {APPS, ERRORS, type GraphError, startMetaStandIn} from '../../dev/meta';
import {DAY, HOUR, SECOND} from '../../lib/Helpers/time';
import {Api, ok} from './api';
import {onTestEnd, temporaryFolder} from './cleanup';
import {answerConsent} from './consent';
import {ManualClock} from './manualClock';

// A correct server never meets these refusals, so only this file shows that they hold.

const refusal = ({code, subcode}: GraphError) => ({
  body: {error: {code, ...(subcode && {error_subcode: subcode})}},
});

const logIn = async (file?: string) => {
  const clock = new ManualClock(Date.parse('2027-03-10T12:00:00Z'));
  const meta = await startMetaStandIn({clock, file});
  onTestEnd(meta.stop);
  meta.register(meta.url);
  const account = meta.addAccount({platform: 'instagram', name: 'fern'});
  const post = meta.addPost(account);
  const {id, secret, scopes} = APPS.instagram;
  const app = {
    client_id: id,
    redirect_uri: `${meta.url}/connections/callback/instagram`,
  };
  const dialog = new URLSearchParams({
    ...app,
    response_type: 'code',
    scope: Object.keys(scopes).join(),
  });
  const callback = await answerConsent(
    `${meta.url}/instagram-login/oauth/authorize/?${dialog}`,
    account,
  );
  const code = new URL(callback).searchParams.get('code')!;
  const exchangeCode = () =>
    new Api(meta.url).post(
      '/instagram-token/oauth/access_token',
      new URLSearchParams({
        ...app,
        code,
        client_secret: secret,
        grant_type: 'authorization_code',
      }),
    );
  const short = new Api(meta.url, (await ok(exchangeCode())).access_token);
  const long = await ok(
    short.get('/instagram-graph/access_token', {
      grant_type: 'ig_exchange_token',
      client_secret: secret,
    }),
  );
  const graph = new Api(meta.url, long.access_token);
  const send = (recipient: object, message: object = {text: 'Hi'}) =>
    graph.post('/instagram-graph/v26.0/me/messages', {recipient, message});
  const replyToNewComment = async (message?: object) =>
    send({comment_id: (await meta.comment(post, 'price')).id}, message);
  return {clock, meta, account, graph, exchangeCode, send, replyToNewComment};
};

test('a code works once, and a token is refreshed only between day 1 and day 60', async () => {
  const {clock, graph, exchangeCode} = await logIn();
  const refresh = () =>
    graph.get('/instagram-graph/refresh_access_token', {
      grant_type: 'ig_refresh_token',
    });

  expect((await exchangeCode()).body.error_type).toBe('OAuthException');
  expect(await refresh()).toMatchObject(refusal(ERRORS.invalidParameter));
  await clock.advance(DAY);
  expect((await refresh()).status).toBe(200);
  await clock.advance(59 * DAY);
  expect(await refresh()).toMatchObject(refusal({code: 190, subcode: 463}));
});

test('a text over 1000 bytes and a template over 640 characters are refused', async () => {
  const {replyToNewComment} = await logIn();
  const buttons = [{type: 'postback', title: 'Go', payload: 'go'}];
  const payload = {template_type: 'button', text: 'a'.repeat(641), buttons};

  expect(await replyToNewComment({text: 'ж'.repeat(501)})).toMatchObject(
    refusal(ERRORS.textTooLong),
  );
  expect(
    await replyToNewComment({attachment: {type: 'template', payload}}),
  ).toMatchObject(refusal(ERRORS.badMessage));
});

test('a person can be messaged only for 24 hours after they write', async () => {
  const {clock, meta, account, send} = await logIn();
  const person = meta.addPerson(account);
  const closed = refusal(ERRORS.instagramWindowClosed);

  expect(await send({id: person.id})).toMatchObject(closed);
  await meta.type(person, 'Hello');
  expect((await send({id: person.id})).status).toBe(200);
  await clock.advance(DAY + SECOND);
  expect(await send({id: person.id})).toMatchObject(closed);
});

test('private replies past the hourly cap are refused', async () => {
  const {clock, meta, replyToNewComment} = await logIn();
  meta.quirks.hourlyCap = 2;
  await ok(replyToNewComment());
  await ok(replyToNewComment());

  await clock.advance(HOUR - 1);
  expect(await replyToNewComment()).toMatchObject(refusal(ERRORS.rateLimited));
  await clock.advance(1);
  expect((await replyToNewComment()).status).toBe(200);
});

test('a world kept in a file has its tokens and messages after a restart', async () => {
  const file = path.join(temporaryFolder(), 'meta.json');
  const {clock, meta, account, graph, replyToNewComment} = await logIn(file);
  await ok(replyToNewComment());
  await meta.stop();

  const again = await startMetaStandIn({clock, file});
  onTestEnd(again.stop);

  expect(again.messages(account)).toMatchObject([{text: 'Hi'}]);
  const posts = [again.addPost(account), ...meta.world.posts.all()];
  const {data} = await ok(
    new Api(again.url, graph.token).get('/instagram-graph/v26.0/me/media'),
  );
  expect(data).toEqual(posts.map(({id}) => ({id})));
});
