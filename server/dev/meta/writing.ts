import {idKey} from '../../lib/Helpers/platformIds';
import type {Context} from './context';
import {commentUpdate, echoUpdate} from './payloads';
import type {Comment, Message, Person, Post} from './records';
import type {World} from './world';

type CommentDraft = Pick<Comment, 'author' | 'text'> & Partial<Comment>;
type MessageDraft = Pick<Message, 'author' | 'text'> & Partial<Message>;

/** Threads are one level deep: a reply to a reply lands under the top one. */
export const addComment = (
  world: World,
  post: Post,
  answered: Comment | undefined,
  draft: CommentDraft,
): Comment =>
  world.comments.add({
    ...world.newRow(
      world.accountOf(post).platform === 'facebook' ? `${idKey(post.id)}_` : '',
    ),
    accountId: post.accountId,
    postId: post.id,
    parentId: answered?.parentId ?? answered?.id ?? null,
    answersId: answered?.id ?? null,
    personId: null,
    anonymous: false,
    privateReply: 'open',
    ...draft,
  });

export const addMessage = (
  world: World,
  person: Person,
  draft: MessageDraft,
): Message =>
  world.messages.add({
    ...world.newRow('aWdf'),
    accountId: person.accountId,
    personId: person.id,
    commentId: null,
    buttons: [],
    quickReplies: [],
    ...draft,
  });

/** The account's own comments fire a webhook like anyone else's. */
export const replyAsAccount = (
  {world, webhooks}: Context,
  comment: Comment,
  draft: CommentDraft,
): Comment => {
  const post = world.posts.get(comment.postId);
  const reply = addComment(world, post, comment, draft);
  webhooks.announce(commentUpdate(world, reply));
  return reply;
};

/** The echo is not awaited, so it races the answer to the call, as at Meta. */
export const messageAsAccount = (
  {world, webhooks, quirks}: Context,
  person: Person,
  draft: MessageDraft,
): Message => {
  const message = addMessage(world, person, draft);
  if (message.commentId) {
    world.comments.get(message.commentId).privateReply = 'sent';
  }
  if (quirks.echoes) {
    webhooks.announce(echoUpdate(world, message));
  }
  return message;
};
