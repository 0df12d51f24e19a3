import { SkeletonCards } from '../ui';
import LoadErrorMessage from './LoadErrorMessage';
import RefreshErrorNotice from './RefreshErrorNotice';

/** Renders `children(data)` once `query` has data, and its loading or error state until then. */
const QueryContent = ({ query, skeleton = <SkeletonCards />, children }) => {
  if (query.data !== undefined) {
    return (
      <>
        <RefreshErrorNotice query={query} />
        {children(query.data)}
      </>
    );
  }
  return query.isError ? (
    <LoadErrorMessage error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
};

export default QueryContent;
