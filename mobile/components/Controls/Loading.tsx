import {type ReactElement, useEffect, useState} from 'react';
import {BackendError} from '../../lib/Helpers/errors';
import {SHORT_WAIT_MS} from '../../lib/Helpers/waits';
import {RetryRow, type RetryRowProps} from './RetryRow';
import {Spinner} from './Spinner';

/** A spinner that gives way to a retry row, though a slow read may yet arrive. */
export const Loading = ({
  onRetry,
  flush,
}: Omit<RetryRowProps, 'error'>): ReactElement => {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (slow) {
      return;
    }
    const timer = setTimeout(() => setSlow(true), SHORT_WAIT_MS);
    return () => clearTimeout(timer);
  }, [slow]);

  return slow ? (
    <RetryRow
      error={new BackendError('timeout')}
      flush={flush}
      onRetry={() => {
        setSlow(false);
        onRetry();
      }}
    />
  ) : (
    <Spinner />
  );
};
