import {type QueryKey, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';

/** Marks queries as out of date. Resolves when those on screen are fresh again. */
export const useInvalidate = (): ((
  ...keys: QueryKey[]
) => Promise<unknown>) => {
  const client = useQueryClient();
  return useCallback(
    (...keys) =>
      Promise.all(keys.map(queryKey => client.invalidateQueries({queryKey}))),
    [client],
  );
};
