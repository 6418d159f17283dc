import * as z from 'zod/mini';
import type {BareComment, ContentDialect} from './graphContent';
import {
  graphTime,
  mapped,
  maybe,
  maybeText,
  metaId,
  withId,
} from './graphShapes';

const COMMENT_FIELDS = 'id,message,created_time,from';
// `stream` counts replies too.
const COMMENT_COUNT = 'comments.filter(stream).summary(true).limit(0)';

const post = z.object({
  id: metaId,
  message: maybeText,
  story: maybeText,
  full_picture: maybeText,
  created_time: graphTime,
  comments: maybe(z.object({summary: z.object({total_count: z.int()})})),
});

const comment = mapped(
  z.object({
    id: metaId,
    message: maybeText,
    created_time: graphTime,
    from: maybe(z.object({id: maybe(metaId), name: maybeText})),
    parent: maybe(withId),
    can_reply_privately: maybe(z.boolean()),
  }),
  (listed): BareComment => ({
    id: listed.id,
    parentId: listed.parent?.id ?? null,
    authorId: listed.from?.id ?? '',
    authorHandle: listed.from?.name ?? '',
    text: listed.message ?? '',
    createdAt: listed.created_time,
    canReplyPrivately: listed.can_reply_privately ?? true,
  }),
);

export const FACEBOOK_CONTENT: ContentDialect = {
  // `feed` would add visitors' posts.
  postsPath: pageId => [pageId, 'published_posts'],
  postFields: `id,message,story,created_time,full_picture,${COMMENT_COUNT}`,
  post: mapped(post, listed => ({
    id: listed.id,
    caption: listed.message ?? listed.story,
    thumbnailUrl: listed.full_picture,
    createdAt: listed.created_time,
    commentCount: listed.comments?.summary.total_count ?? null,
  })),
  // The default is the top level only, oldest first.
  commentsQuery: {
    filter: 'stream',
    order: 'reverse_chronological',
    fields: `${COMMENT_FIELDS},parent,can_reply_privately`,
  },
  thread: mapped(comment, only => [only]),
  repliesEdge: 'comments',
  replyFields: COMMENT_FIELDS,
  reply: comment,
};
