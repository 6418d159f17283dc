import {SECOND} from '../../../lib/Helpers/time';
import {invalid} from '../errors';
import {graphTime} from '../http';
import {authorOf} from '../payloads';
import type {Comment, Post} from '../records';
import {replyAsAccount} from '../writing';
import type {GraphCall, Handler} from './call';
import {selectFields} from './fields';
import {expansion, type GraphPage, pageOf} from './paging';
import {privateReplyError} from './sending';

const instagramPage = (
  call: GraphCall,
  edge: string,
  items: readonly Comment[],
): GraphPage =>
  pageOf(call, {
    edge,
    items,
    newestFirst: true,
    largestPage: 50,
    show: comment => {
      const replies = call.world.comments.by('parent', comment.id);
      return selectFields(
        {
          id: comment.id,
          text: comment.text,
          timestamp: graphTime(comment.createdAt),
          from: authorOf(call.world, comment),
          parent_id: comment.parentId,
          hidden: false,
          replies: params =>
            replies.length > 0
              ? listInstagramReplies(expansion(call, params), comment)
              : null,
        },
        call.params.fields ?? 'text,timestamp',
      );
    },
  });

export const listInstagramComments: Handler<Post> = (call, {id}) =>
  instagramPage(
    call,
    `${id}/comments`,
    call.world.comments.by('topLevelOf', id),
  );

export const listInstagramReplies: Handler<Comment> = (call, {id}) =>
  instagramPage(call, `${id}/replies`, call.world.comments.by('parent', id));

const facebookPage = (
  call: GraphCall,
  nodeId: string,
  items: readonly Comment[],
): object => {
  const {since, order, summary, fields} = call.params;
  const page = pageOf(call, {
    edge: `${nodeId}/comments`,
    items: since
      ? items.filter(({createdAt}) => createdAt >= Number(since) * SECOND)
      : items,
    newestFirst: order === 'reverse_chronological',
    largestPage: 100,
    show: comment =>
      selectFields(
        {
          id: comment.id,
          message: comment.text ?? '',
          created_time: graphTime(comment.createdAt),
          from: authorOf(call.world, comment),
          parent: comment.parentId && {id: comment.parentId},
          can_reply_privately: !privateReplyError(call, comment),
        },
        fields ?? 'message,created_time,from',
      ),
  });
  return summary ? {...page, summary: {total_count: items.length}} : page;
};

/** Top level only and oldest first, unless the call says otherwise. */
export const listFacebookComments: Handler<Post> = (call, {id}) => {
  const index = call.params.filter === 'stream' ? 'post' : 'topLevelOf';
  return facebookPage(call, id, call.world.comments.by(index, id));
};

export const listFacebookReplies: Handler<Comment> = (call, {id}) =>
  facebookPage(call, id, call.world.comments.by('parent', id));

/** Meta has no guard against the same public reply twice. */
export const replyPublicly: Handler<Comment> = (call, comment) => {
  const text = call.params.message;
  if (!text) {
    throw invalid('The parameter message is required');
  }
  return {id: replyAsAccount(call, comment, {author: 'app', text}).id};
};
