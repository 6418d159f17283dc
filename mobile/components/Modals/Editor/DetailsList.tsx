import {type ReactElement, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../Controls/Button';
import {FieldNote} from '../../Controls/FieldNote';
import {loadNextPage, NextPage} from '../../Controls/NextPage';
import {QueryState} from '../../Controls/QueryState';
import {DetailsRow} from './DetailsRow';
import {useDraftField, useEditing} from './editing';
import {useWatchedPosts} from './useWatchedPosts';

const ROWS_AT_ONCE = 6;

/** A price and a link beside each watched post. */
export const DetailsList = (): ReactElement => {
  const {t} = useTranslation('editor');
  const {control, draft, account} = useEditing();
  const {field, error} = useDraftField('postDetails');
  const problems = useFormState({control}).errors.postDetails;
  const {postIds, lacking, accountPosts} = useWatchedPosts();
  const watchesAll = draft.scope === 'all';
  const [rowCount, setRowCount] = useState(ROWS_AT_ONCE);

  const faulty = draft.postDetails.find(
    (_, index) => problems?.[index],
  )?.postId;
  // The next post to fix shows however far down it is, and stays once fixed.
  const toFix = faulty ?? lacking[0];
  const [pinned, setPinned] = useState<string[]>([]);
  if (toFix && !pinned.includes(toFix)) {
    setPinned([...pinned, toFix]);
  }

  const shown = [...new Set([...postIds.slice(0, rowCount), ...pinned])];
  const focused = toFix ?? shown.at(-1);
  const hasMore =
    postIds.length > rowCount || (watchesAll && accountPosts.hasNextPage);
  const showMore = (): void => {
    setRowCount(rowCount + ROWS_AT_ONCE);
    if (watchesAll && postIds.length < rowCount + ROWS_AT_ONCE) {
      loadNextPage(accountPosts);
    }
  };

  const rows = (
    <>
      {shown.length === 0 && (
        <FieldNote
          hint={t(
            account ? `details.empty.${draft.scope}` : 'posts.accountFirst',
          )}
        />
      )}
      {shown.map(postId => (
        <DetailsRow
          key={postId}
          postId={postId}
          focusRef={postId === focused ? field.ref : undefined}
        />
      ))}
      {!faulty && <FieldNote error={error} />}
      {watchesAll && <NextPage flush query={accountPosts} />}
      {hasMore && (
        <Button
          kind="outlined"
          label={t('details.showMore')}
          onPress={showMore}
        />
      )}
    </>
  );
  return account && watchesAll && shown.length === 0 ? (
    <QueryState flush query={accountPosts}>
      {() => rows}
    </QueryState>
  ) : (
    rows
  );
};
