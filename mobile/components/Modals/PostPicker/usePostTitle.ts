import type {Post} from '@replywren/contract';
import {useTranslation} from 'react-i18next';
import {useFormats} from '../../../lib/Hooks/useLanguage';
import {usePost} from '../../../lib/Hooks/usePosts';

/** Enough to fill two lines. A screen reader would read all 2,200 characters. */
const EXCERPT = /^.{1,100}/u;

/** How a post is named: by the start of its caption, or else by its day. */
export const useExcerpt = (): ((post: Post) => string) => {
  const {t} = useTranslation('editor');
  const {day} = useFormats();
  return ({caption, createdAt}) =>
    caption?.trim().replace(/\s+/g, ' ').match(EXCERPT)?.[0] ??
    t('picker.uncaptioned', {day: day(createdAt)});
};

export const usePostTitle = (accountId: string, postId: string): string => {
  const {t} = useTranslation(['editor', 'common']);
  const excerptOf = useExcerpt();
  const {data: post, isFetching} = usePost(accountId, postId);
  return post
    ? excerptOf(post)
    : t(isFetching ? 'common:loading' : 'picker.unavailable');
};
