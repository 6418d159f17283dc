import type {Shop, Visitor} from '@replywren/contract/dev/playground';
import {type ReactNode, useState} from 'react';
import {Comments} from './Comments';
import {Composer} from './Composer';
import styles from './Feed.module.css';
import {Thread} from './Thread';

const SUGGESTIONS = ['How much is the price?', 'Priceless!'];

interface FeedProps {
  shop: Shop;
  visitor: Visitor;
}

export const Feed = ({shop, visitor}: FeedProps): ReactNode => {
  const [shown, setShown] = useState(0);
  const post = shop.posts[shown];

  return (
    post && (
      <>
        <div className={styles.thumbnails}>
          {shop.posts.map(({id, caption, pictureUrl}, index) => (
            <button
              key={id}
              aria-pressed={index === shown}
              onClick={() => setShown(index)}>
              <img src={pictureUrl} alt={caption} />
            </button>
          ))}
        </div>
        <Thread
          key={post.id}
          label="Post"
          length={post.comments.flatMap(top => [top, ...top.replies]).length}>
          <img className={styles.picture} src={post.pictureUrl} alt="" />
          <p>
            <b>{shop.name}</b> {post.caption}
          </p>
          <Comments label="Comments" comments={post.comments} />
        </Thread>
        <Composer
          label={`Comment as ${visitor.name}`}
          suggestions={SUGGESTIONS}
          commandFor={text => ({
            act: 'comment',
            shopId: shop.id,
            handle: visitor.handle,
            postId: post.id,
            text,
          })}
        />
      </>
    )
  );
};
