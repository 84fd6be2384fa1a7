import { onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { dropKeptPdfs } from '../device/keptPdfs';
import { dropCopy, dropProjectCopies, saveCopy } from './savedCopies';

const keepCopy = (data, { queryKey, meta }) => {
  if (meta?.offline) saveCopy(queryKey, meta.projectId, data);
};

/** What the server no longer shows to this user leaves the screen and the device. */
const forgetRefused = (error, query) => {
  if (error.status !== 403 && error.status !== 404) return;
  const projectId = query.meta?.projectId;
  query.setState({ data: undefined });
  dropCopy(query.queryKey, projectId);
  if (!projectId || error.status !== 404) return;
  dropProjectCopies(projectId);
  dropKeptPdfs(projectId);
  queryClient.removeQueries({
    type: 'inactive',
    predicate: other => other.meta?.projectId === projectId,
  });
};

const mayPassByItself = ({ status }) =>
  status >= 500 || (status === 0 && onlineManager.isOnline());

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onSuccess: keepCopy, onError: forgetRefused }),
  defaultOptions: {
    // With no signal a call fails and says so, where the default would wait in silence.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      staleTime: 30_000,
      retry: (failures, error) => failures < 1 && mayPassByItself(error),
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
