import { createContext, useContext, useMemo } from 'react';
import { dateIn } from '#rules/time.js';
import { createCalendar } from '#rules/workingDays.js';
import { companyApi } from '../api/accounts';
import { useClock } from './clock';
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

/** The date on the company's clocks, whatever zone this device is in. */
export const useToday = () => {
  const zone = useCompany().time_zone;
  return useClock(now => dateIn(now, zone));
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
