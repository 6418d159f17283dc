import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {RetryRow, type RetryRowProps} from './RetryRow';
import {Spinner} from './Spinner';

interface NextPageProps extends Pick<RetryRowProps, 'flush'> {
  query: UseInfiniteQueryResult;
}

/** For a list's `onEndReached`. A failed page waits for its retry row. */
export const loadNextPage = (query: UseInfiniteQueryResult): void => {
  if (
    query.hasNextPage &&
    !query.isFetchingNextPage &&
    !query.isFetchNextPageError
  ) {
    query.fetchNextPage();
  }
};

/** The foot of a paged list. */
export const NextPage = ({
  query,
  flush,
}: NextPageProps): ReactElement | null => {
  if (query.isFetchingNextPage) {
    return <Spinner />;
  }
  return query.isFetchNextPageError ? (
    <RetryRow flush={flush} error={query.error} onRetry={query.fetchNextPage} />
  ) : null;
};
