import {PLATFORMS} from '@replywren/contract';
import {MINUTE} from '../../lib/Helpers/time';
import {connectClient, valueOf} from './client';

const ids = (items: {id: string}[]) => items.map(item => item.id);

describe.each(PLATFORMS)('on %s', platform => {
  test('posts come newest first, 50 a page, with a cursor that holds no token', async () => {
    const {api, access, account, meta, post} = await connectClient(platform);
    const posts = [
      post,
      ...Array.from({length: 59}, () => meta.addPost(account)),
    ];

    const first = await valueOf(api.listPosts(access));
    const second = await valueOf(api.listPosts(access, first.nextCursor!));

    expect(first.items).toHaveLength(50);
    expect(first.nextCursor).not.toContain(access.token);
    expect(ids([...first.items, ...second.items])).toEqual(
      ids(posts).reverse(),
    );
    expect(second.nextCursor).toBeNull();
  });

  test("a post's comment count includes replies", async () => {
    const {api, access, meta, post} = await connectClient(platform);
    await meta.comment(post, 'me too', {
      parent: await meta.comment(post, 'price?'),
    });

    const read = await valueOf(api.readPost(access, post.id));

    expect(read).toEqual({
      id: post.id,
      caption: 'New mugs',
      thumbnailUrl: expect.stringMatching(/\.svg$/),
      createdAt: post.createdAt,
      commentCount: 2,
    });
    expect((await valueOf(api.listPosts(access))).items).toEqual([read]);
  });

  test('a video without a caption has a picture for its thumbnail', async () => {
    const {api, access, account, meta} = await connectClient(platform);
    const video = meta.addPost(account, {mediaType: 'VIDEO'});

    expect(await valueOf(api.readPost(access, video.id))).toMatchObject({
      caption: null,
      thumbnailUrl: expect.stringMatching(/\.svg$/),
    });
  });

  test('comments come newest first, with nested, own and nameless ones', async () => {
    const {api, access, account, meta, post, clock} =
      await connectClient(platform);
    const mira = meta.addPerson(account, {name: 'mira.buys'});
    const question = await meta.comment(post, 'price?', {from: mira});
    await clock.jump(MINUTE);
    const sticker = await meta.comment(post, null, {anonymous: true});
    await clock.jump(MINUTE);
    const answer = await meta.replyByHand(question, '$24');

    const {items} = await valueOf(api.listComments(access, post.id));

    expect(items).toMatchObject([
      {id: answer.id, parentId: question.id, isOwn: true},
      {id: sticker.id, authorId: '', authorHandle: '', text: '', isOwn: false},
      {
        id: question.id,
        postId: post.id,
        parentId: null,
        authorId: mira.id,
        authorHandle: 'mira.buys',
        isOwn: false,
        text: 'price?',
        createdAt: question.createdAt,
        canReplyPrivately: true,
      },
    ]);
  });

  test('comments are paged', async () => {
    const {api, access, meta, post} = await connectClient(platform);
    const comments = await Promise.all(
      Array.from({length: 70}, () => meta.comment(post, 'price?')),
    );

    const first = await valueOf(api.listComments(access, post.id));
    const second = await valueOf(
      api.listComments(access, post.id, first.nextCursor!),
    );

    expect(ids([...first.items, ...second.items])).toEqual(
      ids(comments).reverse(),
    );
  });

  test('a public reply is found again, however many others stand around it', async () => {
    const {api, access, meta, post} = await connectClient(platform);
    const parent = await meta.comment(post, 'price?');
    const chatter = () =>
      Promise.all(
        Array.from({length: 60}, () => meta.comment(post, '+1', {parent})),
      );
    await chatter();
    const {id} = await valueOf(
      api.replyPublicly(access, parent.id, 'Sent & done ✓'),
    );
    await chatter();

    const replies = await valueOf(api.listReplies(access, parent.id));

    expect(replies).toHaveLength(121);
    expect(replies.filter(reply => reply.isOwn)).toMatchObject([
      {id, text: 'Sent & done ✓'},
    ]);
  });
});

test('Facebook tells when the private reply is spent', async () => {
  const {api, access, meta, post} = await connectClient('facebook');
  await meta.messageByHand(await meta.comment(post, 'price?'), '$24');

  const {items} = await valueOf(api.listComments(access, post.id));

  expect(items).toMatchObject([{canReplyPrivately: false}]);
});
