import type {Platform} from '@replywren/contract';
import * as z from 'zod/mini';
import type {Comment} from '../../types/incoming';
import {idKey} from '../Helpers/platformIds';
import {epochTime, maybe, maybeText, metaId} from './graphShapes';

/** A comment as one change tells it. Only Facebook says when it was made. */
type ToldComment = Omit<Comment, 'createdAt'> & {createdAt: number | null};

const instagramChange = z.compile(
  z.object({
    field: z.literal(['comments', 'live_comments']),
    value: z.object({
      // Meta documents both names.
      id: maybe(metaId),
      comment_id: maybe(metaId),
      parent_id: maybe(metaId),
      text: maybeText,
      from: maybe(
        z.object({
          id: maybe(metaId),
          username: maybeText,
          self_ig_scoped_id: maybe(metaId),
        }),
      ),
      media: z.object({id: metaId, original_media_id: maybe(metaId)}),
    }),
  }),
);

// A reaction to a comment has the same verb and a `comment_id` too.
const feedChange = z.compile(
  z.object({
    field: z.literal('feed'),
    value: z.object({
      item: z.literal('comment'),
      verb: z.literal('add'),
      comment_id: metaId,
      post_id: metaId,
      parent_id: maybe(metaId),
      message: maybeText,
      created_time: maybe(epochTime),
      from: maybe(z.object({id: maybe(metaId), name: maybeText})),
    }),
  }),
);

const readInstagramComment = (change: unknown): ToldComment | null => {
  const value = instagramChange.safeParse(change).data?.value;
  const id = value?.id ?? value?.comment_id;
  if (!value || !id) {
    return null;
  }
  const {from, media} = value;
  // Under an ad, `media.id` is the ad's copy of the post.
  const postId = media.original_media_id ?? media.id;
  return {
    id,
    postId,
    adCopyId: media.id === postId ? null : media.id,
    parentId: value.parent_id,
    authorId: from?.id ?? '',
    authorHandle: from?.username ?? '',
    isOwn: Boolean(from?.self_ig_scoped_id),
    text: value.text ?? '',
    createdAt: null,
  };
};

const readFeedComment = (change: unknown): ToldComment | null => {
  const value = feedChange.safeParse(change).data?.value;
  if (!value) {
    return null;
  }
  const {from, post_id: postId, parent_id: parentId} = value;
  return {
    id: value.comment_id,
    postId,
    adCopyId: null,
    // At the top level the parent is the post, under any prefix.
    parentId: parentId && idKey(parentId) !== idKey(postId) ? parentId : null,
    authorId: from?.id ?? '',
    authorHandle: from?.name ?? '',
    isOwn: false,
    text: value.message ?? '',
    createdAt: value.created_time,
  };
};

/** Each reads one item of `changes`, and gives null unless it is a new comment. */
export const COMMENT_READERS: Record<
  Platform,
  (change: unknown) => ToldComment | null
> = {
  instagram: readInstagramComment,
  facebook: readFeedComment,
};
