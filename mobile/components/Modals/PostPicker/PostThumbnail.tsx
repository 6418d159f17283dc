import type {ReactElement} from 'react';
import {usePost} from '../../../lib/Hooks/usePosts';
import {PostPicture} from './PostPicture';

const WIDTH = 48;

export interface PostThumbnailProps {
  accountId: string;
  postId: string;
}

export const PostThumbnail = ({
  accountId,
  postId,
}: PostThumbnailProps): ReactElement => (
  <PostPicture
    url={usePost(accountId, postId).data?.thumbnailUrl}
    width={WIDTH}
  />
);
