import {
  type OutgoingMessage,
  type Platform,
  PLATFORMS,
} from '@replywren/contract';
import {ERRORS} from '../../dev/meta';
import {DAY, MINUTE} from '../../lib/Helpers/time';
import {connectClient, valueOf} from './client';

const TEXT = {text: 'Ça coûte 24 € 🙂', button: null};

const afterComment = async (platform: Platform) => {
  const client = await connectClient(platform);
  const {api, access, account, meta, post} = client;
  const person = meta.addPerson(account);
  const comment = await meta.comment(post, 'price?', {from: person});
  return {
    ...client,
    person,
    reply: (message: OutgoingMessage = TEXT) =>
      api.sendMessage(access, {commentId: comment.id}, message, 'follow:1'),
    write: (message: OutgoingMessage = TEXT) =>
      api.sendMessage(access, {personId: person.id}, message, 'follow:1'),
  };
};

describe.each(PLATFORMS)('on %s', platform => {
  test.each([
    ['no button', null, []],
    [
      'a link button',
      {label: 'Shop', url: 'https://shop.example'},
      [{title: 'Shop', url: 'https://shop.example'}],
    ],
    [
      'a follow button',
      {label: 'I followed', url: null},
      [{title: 'I followed', payload: 'follow:1'}],
    ],
  ])('a private reply arrives with %s', async (_name, button, buttons) => {
    const {meta, person, reply} = await afterComment(platform);

    const receipt = await valueOf(reply({...TEXT, button}));

    expect(receipt.recipientId).toBe(person.id);
    expect(meta.messagesTo(person)).toMatchObject([
      {id: receipt.id, text: TEXT.text, buttons},
    ]);
  });

  test('a second private reply is already replied', async () => {
    const {reply} = await afterComment(platform);
    await valueOf(reply());

    expect(await reply()).toMatchObject({fault: 'already_replied'});
  });

  test('a private reply after 7 days is too old', async () => {
    const {clock, reply} = await afterComment(platform);
    await clock.jump(8 * DAY);

    expect(await reply()).toMatchObject({fault: 'too_old'});
  });

  test('a message to the person goes only after they have written', async () => {
    const {meta, person, reply, write} = await afterComment(platform);
    await valueOf(reply());
    expect(await write()).toMatchObject({fault: 'too_old'});

    await meta.type(person, 'done');

    expect(await write()).toMatchObject({ok: true});
  });

  test('a throttled account is told how long to rest', async () => {
    const {meta, account, reply} = await afterComment(platform);
    meta.throttle(account, 17 * MINUTE);

    expect(await reply()).toMatchObject({
      fault: 'throttled',
      restMs: 17 * MINUTE,
    });
  });

  test("a look-up shows the account's own messages and not the person's", async () => {
    const {api, access, meta, clock, person, reply, write} =
      await afterComment(platform);
    const lookUp = () => valueOf(api.listOwnMessages(access, person.id));
    expect(await lookUp()).toEqual([]);

    await clock.jump(MINUTE);
    const first = await valueOf(reply());
    await meta.type(person, 'thanks');
    const second = await valueOf(
      write({...TEXT, button: {label: 'Shop', url: 'https://shop.example'}}),
    );

    expect(await lookUp()).toEqual([
      {id: second.id, createdAt: clock.now(), text: ''},
      {id: first.id, createdAt: clock.now(), text: TEXT.text},
    ]);
  });
});

describe("Instagram's follow check", () => {
  test('is unknown until the person writes, and then yes or no', async () => {
    const {api, access, meta, person} = await afterComment('instagram');
    const check = () => valueOf(api.checkFollow!(access, person.id));
    expect(await check()).toBe('unknown');

    await meta.type(person, 'done');
    expect(await check()).toBe('does_not_follow');

    meta.follow(person);
    expect(await check()).toBe('follows');
  });

  test.each([
    ['deadToken', {fault: 'dead_token'}],
    ['instagramThrottled', {fault: 'throttled'}],
    ['invalidParameter', {value: 'unknown'}],
    ['unknown', {value: 'unknown'}],
  ] as const)('meets the error %s with %o', async (name, outcome) => {
    const {api, access, account, meta, person} =
      await afterComment('instagram');
    meta.script(account, 'followCheck', {error: ERRORS[name]});

    expect(await api.checkFollow!(access, person.id)).toMatchObject(outcome);
  });
});
