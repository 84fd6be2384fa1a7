import { homeApi } from '../api/home';
import { DISPATCH_KINDS } from './events';
import { useRead } from './reads';
import { useCan } from './viewer';

export const useAssignments = () =>
  useRead({
    key: ['home'],
    fetch: homeApi.read,
    follows: [...DISPATCH_KINDS, 'companies', 'answers'],
    offline: true,
  });

export const useDispatchCounts = () =>
  useRead({
    key: ['home', 'counts'],
    fetch: homeApi.counts,
    follows: ['events', 'absences', 'answers', 'projects', 'users'],
    enabled: useCan()('dispatch.manage'),
  });
