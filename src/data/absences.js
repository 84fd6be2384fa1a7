import { absencesApi } from '../api/dispatch';
import { usePagedList } from './reads';
import { useWrite } from './writes';

const WRITE = { changes: ['absences'] };

export const useAbsences = days =>
  usePagedList({
    key: ['absences', days],
    fetch: page => absencesApi.list({ ...days, ...page }),
    follows: ['absences', 'users', 'vehicles'],
  });

export const useSaveAbsence = () => useWrite(absencesApi.save, WRITE);

export const useDeleteAbsence = () => useWrite(absencesApi.remove, WRITE);
