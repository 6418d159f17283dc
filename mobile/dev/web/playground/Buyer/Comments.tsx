import type {ShopComment} from '@replywren/contract/dev/playground';
import type {ReactNode} from 'react';
import styles from './Feed.module.css';

interface CommentsProps {
  label: string;
  comments: ShopComment[];
}

export const Comments = ({label, comments}: CommentsProps): ReactNode =>
  comments.length > 0 && (
    <ul aria-label={label} className={styles.comments}>
      {comments.map(({id, author, text, replies}) => (
        <li key={id}>
          <b>{author}</b> <bdi>{text}</bdi>
          <Comments label="Replies" comments={replies} />
        </li>
      ))}
    </ul>
  );
