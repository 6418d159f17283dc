import {graphTime} from '../http';
import {pictureUrl} from '../pictures';
import type {Account, Post} from '../records';
import type {Handler} from './call';
import {listFacebookComments} from './comments';
import {selectFields} from './fields';
import {expansion, pageOf} from './paging';

const readMedia: Handler<Post> = (call, post) => {
  const isVideo = post.mediaType === 'VIDEO';
  const picture = pictureUrl(call, post);
  return selectFields(
    {
      id: post.id,
      caption: post.caption,
      media_type: post.mediaType,
      media_product_type: isVideo ? 'REELS' : 'FEED',
      media_url: isVideo ? `${call.browserUrl}/videos/${post.id}.mp4` : picture,
      thumbnail_url: isVideo ? picture : null,
      permalink: picture,
      timestamp: graphTime(post.createdAt),
      comments_count: call.world.comments.by('post', post.id).length,
    },
    call.params.fields ?? 'id',
  );
};

const readPagePost: Handler<Post> = (call, post) =>
  selectFields(
    {
      id: post.id,
      message: post.caption,
      story: null,
      created_time: graphTime(post.createdAt),
      full_picture: pictureUrl(call, post),
      permalink_url: pictureUrl(call, post),
      comments: params => listFacebookComments(expansion(call, params), post),
    },
    call.params.fields ?? 'message,created_time',
  );

export const readPost: Handler<Post> = (call, post) =>
  (call.platform === 'instagram' ? readMedia : readPagePost)(call, post);

export const listPosts: Handler<Account> = (call, account) =>
  pageOf(call, {
    edge: call.path.slice(1).join('/'),
    items: call.world.posts.by('account', account.id),
    newestFirst: true,
    largestPage: 100,
    show: post => readPost(call, post),
  });
