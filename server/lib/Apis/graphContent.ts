import type {
  ListedComment,
  PlatformApi,
  PlatformPost,
} from '../../types/platform';
import {type Graph, mapResult, type Query, readAll} from './graphClient';
import {pageOf, type Shape, withId} from './graphShapes';

// The most that Instagram gives of comments.
const PAGE_SIZE = 50;

type Content = Pick<
  PlatformApi,
  'listPosts' | 'readPost' | 'listComments' | 'listReplies' | 'replyPublicly'
>;

/** What a listed comment says of itself, without its post or its reader. */
export type BareComment = Omit<ListedComment, 'postId' | 'adCopyId' | 'isOwn'>;

/** How one platform names and shapes its posts and comments. */
export interface ContentDialect {
  postsPath(externalId: string): string[];
  postFields: string;
  post: Shape<PlatformPost>;
  commentsQuery: Query;
  /** One item of a post's comments, with any replies nested in it. */
  thread: Shape<BareComment[]>;
  repliesEdge: string;
  replyFields: string;
  reply: Shape<BareComment>;
}

/** Posts, comments and public replies. */
export const createContent = (
  graph: Graph,
  dialect: ContentDialect,
): Content => {
  const posts = pageOf(dialect.post);
  const threads = pageOf(dialect.thread);
  const replies = pageOf(dialect.reply);
  return {
    listPosts: ({externalId, token}, after) =>
      graph(
        {
          path: dialect.postsPath(externalId),
          token,
          query: {fields: dialect.postFields, limit: PAGE_SIZE, after},
        },
        posts,
      ),

    readPost: ({token}, postId) =>
      graph(
        {path: [postId], token, query: {fields: dialect.postFields}},
        dialect.post,
      ),

    listComments: async ({externalId, token}, postId, after) => {
      const query = {...dialect.commentsQuery, limit: PAGE_SIZE, after};
      const page = await graph(
        {path: [postId, 'comments'], token, query},
        threads,
      );
      return mapResult(page, ({items, nextCursor}) => ({
        items: items
          .flat()
          .map(comment => ({
            ...comment,
            postId,
            adCopyId: null,
            isOwn: comment.authorId === externalId,
          }))
          .sort((one, other) => other.createdAt - one.createdAt),
        nextCursor,
      }));
    },

    listReplies: async ({externalId, token}, commentId) => {
      const query = {fields: dialect.replyFields, limit: PAGE_SIZE};
      const all = await readAll(
        graph,
        {path: [commentId, dialect.repliesEdge], token, query},
        replies,
      );
      return mapResult(all, items =>
        items.map(reply => ({...reply, isOwn: reply.authorId === externalId})),
      );
    },

    replyPublicly: ({token}, commentId, message) =>
      graph(
        {
          method: 'POST',
          path: [commentId, dialect.repliesEdge],
          token,
          json: {message},
        },
        withId,
      ),
  };
};
