import { useMemo } from 'react';

/** Turns the result of an infinite query into the props of a List. */
const usePagedList = ({
  data,
  error,
  isLoading,
  hasNextPage,
  fetchNextPage,
  refetch,
}) => {
  const rows = useMemo(() => data?.pages.flat(), [data]);

  const loadNextPage = () => {
    if (hasNextPage) {
      fetchNextPage();
    }
  };

  return {
    data: rows,
    error,
    isLoading,
    onRetry: refetch,
    onEndReached: loadNextPage,
  };
};

export default usePagedList;
