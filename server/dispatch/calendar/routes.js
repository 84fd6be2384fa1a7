import { calendarQuery, calendarTaskQuery } from '#rules/schemas/dispatch.js';
import { readCalendar, readCalendarTasks } from './service.js';

export const calendarRoutes = [
  {
    route: 'GET /calendar',
    summary: 'Read all events and absences in a range of days at once',
    allow: 'event.read',
    query: calendarQuery,
    handle: readCalendar,
  },
  {
    route: 'GET /calendar/tasks',
    summary: 'List the tasks in a range of days, or those with nobody booked',
    allow: 'dispatch.read',
    query: calendarTaskQuery,
    handle: readCalendarTasks,
  },
];
