import * as z from 'zod/mini';
import type {BareComment, ContentDialect} from './graphContent';
import {
  graphTime,
  mapped,
  maybe,
  maybeText,
  metaId,
  pageOf,
} from './graphShapes';

// `from`, because the top-level `username` is empty under Standard Access.
const COMMENT_FIELDS = 'id,text,timestamp,from';

const media = z.object({
  id: metaId,
  caption: maybeText,
  media_type: maybeText,
  media_url: maybeText,
  thumbnail_url: maybeText,
  timestamp: graphTime,
  comments_count: maybe(z.int()),
});

const comment = z.object({
  id: metaId,
  text: maybeText,
  timestamp: graphTime,
  from: maybe(z.object({id: maybe(metaId), username: maybeText})),
  parent_id: maybe(metaId),
});

const toComment = (listed: z.infer<typeof comment>): BareComment => ({
  id: listed.id,
  parentId: listed.parent_id,
  authorId: listed.from?.id ?? '',
  authorHandle: listed.from?.username ?? '',
  text: listed.text ?? '',
  createdAt: listed.timestamp,
  // Instagram does not say.
  canReplyPrivately: true,
});

export const INSTAGRAM_CONTENT: ContentDialect = {
  postsPath: () => ['me', 'media'],
  postFields: Object.keys(media.shape).join(),
  post: mapped(media, post => ({
    id: post.id,
    caption: post.caption,
    // A video's `media_url` is the video file.
    thumbnailUrl:
      post.thumbnail_url ??
      (post.media_type === 'VIDEO' ? null : post.media_url),
    createdAt: post.timestamp,
    commentCount: post.comments_count,
  })),
  commentsQuery: {
    fields: `${COMMENT_FIELDS},parent_id,replies{${COMMENT_FIELDS}}`,
  },
  thread: mapped(z.extend(comment, {replies: maybe(pageOf(comment))}), top => [
    toComment(top),
    ...(top.replies?.items ?? []).map(reply =>
      toComment({...reply, parent_id: top.id}),
    ),
  ]),
  repliesEdge: 'replies',
  replyFields: COMMENT_FIELDS,
  reply: mapped(comment, toComment),
};
