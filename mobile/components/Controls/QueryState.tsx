import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useOnline} from '../../lib/Hooks/useOnline';
import {EmptyState} from './EmptyState';
import {RetryRow} from './RetryRow';
import {Spinner} from './Spinner';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & {
    refetch: () => unknown;
    isFetchNextPageError?: boolean;
  };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data whenever there is any, and otherwise why there is none. */
export const QueryState = <Data,>({
  query,
  children,
}: QueryStateProps<Data>): ReactElement => {
  const {t} = useTranslation();
  const online = useOnline();
  const retryRow =
    online &&
    query.error &&
    !query.isFetching &&
    !query.isFetchNextPageError ? (
      <RetryRow error={query.error} onRetry={query.refetch} />
    ) : null;

  if (query.data !== undefined) {
    return (
      <>
        {retryRow}
        {children(query.data)}
      </>
    );
  }
  if (!online) {
    return (
      <EmptyState
        icon="offline"
        title={t('offline.emptyTitle')}
        text={t('offline.emptyText')}
      />
    );
  }
  return retryRow ?? <Spinner />;
};
