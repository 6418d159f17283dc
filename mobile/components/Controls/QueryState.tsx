import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useOnline} from '../../lib/Hooks/useOnline';
import {EmptyState} from './EmptyState';
import {Loading} from './Loading';
import {RetryRow, type RetryRowProps} from './RetryRow';

interface QueryStateProps<Data> extends Pick<RetryRowProps, 'flush'> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & {
    refetch: () => unknown;
    isFetchNextPageError?: boolean;
  };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data whenever there is any, and otherwise why there is none. */
export const QueryState = <Data,>({
  query,
  flush,
  children,
}: QueryStateProps<Data>): ReactElement => {
  const {t} = useTranslation();
  const online = useOnline();
  const retryRow =
    online &&
    query.error &&
    !query.isFetching &&
    !query.isFetchNextPageError ? (
      <RetryRow flush={flush} error={query.error} onRetry={query.refetch} />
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
      <ScrollView>
        <EmptyState
          icon="offline"
          title={t('offline.emptyTitle')}
          text={t('offline.emptyText')}
        />
      </ScrollView>
    );
  }
  return retryRow ?? <Loading flush={flush} onRetry={query.refetch} />;
};
