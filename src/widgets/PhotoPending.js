import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Loading } from './Loading';
import { Screen } from './Screen';

const stateOf = query => {
  if (query.error?.status === 404 || query.isSuccess) {
    return (
      <EmptyState
        icon="image-outline"
        title="This photo is not here"
        message="It was deleted, or moved to a project that you cannot see."
      />
    );
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return query.isPaused ? (
    <EmptyState
      icon="cloud-offline-outline"
      title="This photo needs a connection"
      message="It will open as soon as you are back online."
    />
  ) : (
    <Loading />
  );
};

/** What a photo's screen shows until its query has the photo. */
export const PhotoPending = ({ title, query }) => (
  <Screen title={title}>{stateOf(query)}</Screen>
);
