import {
  createContext,
  useContext,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { dateIn, MINUTE_MS } from '#rules/time.js';
import { createCalendar } from '#rules/workingDays.js';
import { companyApi } from '../api/accounts';
import { useRead } from './reads';
import { useWrite } from './writes';

export const CompanyContext = createContext(null);

export const useCompanyRead = () =>
  useRead({
    key: ['company'],
    fetch: companyApi.read,
    follows: ['companies'],
    offline: true,
  });

export const useCompany = () => useContext(CompanyContext);

const clockWatchers = new Set();
let ticking;

// One timer for all: every cell of a calendar asks what day it is.
const watchClock = watcher => {
  if (clockWatchers.size === 0)
    ticking = setInterval(
      () => clockWatchers.forEach(tell => tell()),
      MINUTE_MS,
    );
  clockWatchers.add(watcher);
  return () => {
    clockWatchers.delete(watcher);
    if (clockWatchers.size === 0) clearInterval(ticking);
  };
};

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The date on the company's clocks, whatever zone this device is in. */
export const useToday = () => {
  const zone = useCompany().time_zone;
  return useSyncExternalStore(watchClock, () => dateIn(thisMinute(), zone));
};

export const useWorkCalendar = () => {
  const { working_days, holidays } = useCompany();
  return useMemo(
    () => createCalendar({ working_days, holidays }),
    [working_days, holidays],
  );
};

// Working days and holidays decide every planned date.
export const useChangeCompany = () =>
  useWrite(companyApi.change, { changes: ['companies', 'tasks', 'projects'] });

export const usePublicHolidayLookup = () => useWrite(companyApi.publicHolidays);
